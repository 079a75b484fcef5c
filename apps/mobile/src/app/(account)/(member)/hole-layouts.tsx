export { HoleLayoutScreen as default } from '../../../features/hole-layout/hole-layout-screen.tsx';
