export { PastRoundScreen as default } from '../../../features/past-round/past-round-screen.tsx';
