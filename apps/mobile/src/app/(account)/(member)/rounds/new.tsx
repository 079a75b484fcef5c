export { RoundSetupScreen as default } from '../../../../features/round-setup/round-setup-screen.tsx';
