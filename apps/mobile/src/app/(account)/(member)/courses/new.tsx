export { NewCourseScreen as default } from '../../../../features/course-editor/new-course-screen.tsx';
