export { TournamentFormScreen as default } from '../../../../features/tournaments/tournament-form-screen.tsx';
