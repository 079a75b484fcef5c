export { PlayScreen as default } from '../../../../features/rounds/play-screen.tsx';
