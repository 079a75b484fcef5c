export { PracticeDefaultsScreen as default } from '../../../features/settings/practice-defaults-screen.tsx';
