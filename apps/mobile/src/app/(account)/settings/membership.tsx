export { MembershipScreen as default } from '../../../features/membership/membership-screen.tsx';
