export { SwingComparisonScreen as default } from '../../../../features/swings/comparison/swing-comparison-screen.tsx';
