export { LimitedHomeScreen as default } from '../../features/membership/limited-home-screen.tsx';
