export { LoopsScreen as default } from '../../../../features/loops/loops-screen.tsx';
