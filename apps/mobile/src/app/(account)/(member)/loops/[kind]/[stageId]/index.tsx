export { StageScreen as default } from '../../../../../../features/loops/challenger/stage-screen.tsx';
