export { MilestoneScreen as default } from '../../../../../features/loops/starter/milestone-screen.tsx';
