export { DrillLibraryScreen as default } from '../../../../features/drills/drill-library-screen.tsx';
