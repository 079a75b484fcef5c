export { RecapScreen as default } from '../../../../../features/loops/challenger/recap-screen.tsx';
