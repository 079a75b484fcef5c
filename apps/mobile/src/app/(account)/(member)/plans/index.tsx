export { PlanListScreen as default } from '../../../../features/practice/plan-list-screen.tsx';
