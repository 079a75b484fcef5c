export { InvitesScreen as default } from '../../../features/friends/invites-screen.tsx';
