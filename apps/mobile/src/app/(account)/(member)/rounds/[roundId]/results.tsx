export { ResultsScreen as default } from '../../../../../features/games/results-screen.tsx';
