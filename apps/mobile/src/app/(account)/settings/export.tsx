export { ExportScreen as default } from '../../../features/settings/export-screen.tsx';
