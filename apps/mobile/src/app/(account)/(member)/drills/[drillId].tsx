export { DrillDetailScreen as default } from '../../../../features/drills/drill-detail-screen.tsx';
