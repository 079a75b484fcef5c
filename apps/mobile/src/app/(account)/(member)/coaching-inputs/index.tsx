export { CoachingInputsScreen as default } from '../../../../features/coaching-inputs/coaching-inputs-screen.tsx';
