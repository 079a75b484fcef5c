export { LibraryScreen as default } from '../../../../features/courses/library-screen.tsx';
