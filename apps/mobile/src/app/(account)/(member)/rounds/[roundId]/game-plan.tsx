export { GamePlanScreen as default } from '../../../../../features/game-plan/game-plan-screen.tsx';
