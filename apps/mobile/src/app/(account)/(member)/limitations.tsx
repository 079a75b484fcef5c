export { LimitationsScreen as default } from '../../../features/limitations/limitations-screen.tsx';
