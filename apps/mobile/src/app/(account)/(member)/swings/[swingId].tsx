export { SwingScreen as default } from '../../../../features/swings/swing-screen.tsx';
