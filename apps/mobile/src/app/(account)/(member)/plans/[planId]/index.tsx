export { PlanDetailScreen as default } from '../../../../../features/practice/plan-detail-screen.tsx';
