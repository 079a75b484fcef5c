export { LeaderboardScreen as default } from '../../../../../features/games/leaderboard-screen.tsx';
