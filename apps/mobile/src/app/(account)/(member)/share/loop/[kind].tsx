export { LoopShareScreen as default } from '../../../../../features/sharing/loop-share-screen.tsx';
