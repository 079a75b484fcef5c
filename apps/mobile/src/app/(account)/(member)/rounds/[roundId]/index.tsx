export { LiveRoundScreen as default } from '../../../../../features/live-round/live-round-screen.tsx';
