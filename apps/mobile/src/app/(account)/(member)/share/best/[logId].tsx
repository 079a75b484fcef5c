export { BestShareScreen as default } from '../../../../../features/sharing/best-share-screen.tsx';
