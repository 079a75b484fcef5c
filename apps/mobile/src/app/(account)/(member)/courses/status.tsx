export { StatusScreen as default } from '../../../../features/courses/status-screen.tsx';
