export { DrillSessionScreen as default } from '../../../../../features/drill-session/drill-session-screen.tsx';
