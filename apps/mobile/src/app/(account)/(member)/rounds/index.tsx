export { RoundHistoryScreen as default } from '../../../../features/rounds/round-history-screen.tsx';
