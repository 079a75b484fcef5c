export { GroupScreen as default } from '../../../../../features/round-setup/group-screen.tsx';
