export { SwingListScreen as default } from '../../../../features/swings/swing-list-screen.tsx';
