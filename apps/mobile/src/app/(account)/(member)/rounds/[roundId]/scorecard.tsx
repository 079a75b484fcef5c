export { ScorecardScreen as default } from '../../../../../features/rounds/scorecard-screen.tsx';
