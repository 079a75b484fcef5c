export { HandicapScreen as default } from '../../../features/handicap/handicap-screen.tsx';
