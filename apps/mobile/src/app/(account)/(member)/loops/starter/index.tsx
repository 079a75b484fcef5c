export { StarterScreen as default } from '../../../../../features/loops/starter/starter-screen.tsx';
