export { PaywallScreen as default } from '../../features/membership/paywall-screen.tsx';
