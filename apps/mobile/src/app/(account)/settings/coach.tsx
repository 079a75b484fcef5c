export { CoachStyleScreen as default } from '../../../features/settings/coach-style-screen.tsx';
