export { PlannerScreen as default } from '../../../features/practice/planner-screen.tsx';
