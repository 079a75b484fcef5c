export { StageShareScreen as default } from '../../../../../features/sharing/stage-share-screen.tsx';
