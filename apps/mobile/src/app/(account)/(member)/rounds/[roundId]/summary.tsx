export { RoundSummaryScreen as default } from '../../../../../features/round-summary/round-summary-screen.tsx';
