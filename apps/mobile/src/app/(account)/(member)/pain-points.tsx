export { PainPointsScreen as default } from '../../../features/pain-points/pain-points-screen.tsx';
