export { DiagnosisScreen as default } from '../../../features/diagnosis/diagnosis-screen.tsx';
