export { RoundShareScreen as default } from '../../../../../features/sharing/round-share-screen.tsx';
