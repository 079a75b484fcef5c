export { TournamentsScreen as default } from '../../../../features/tournaments/tournaments-screen.tsx';
