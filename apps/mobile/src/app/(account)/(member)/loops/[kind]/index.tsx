export { ChallengerScreen as default } from '../../../../../features/loops/challenger/challenger-screen.tsx';
