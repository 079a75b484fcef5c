export { ScanScreen as default } from '../../../../features/scorecard-scan/scan-screen.tsx';
