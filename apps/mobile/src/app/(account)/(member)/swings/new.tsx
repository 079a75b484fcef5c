export { SwingCaptureScreen as default } from '../../../../features/swings/capture/swing-capture-screen.tsx';
