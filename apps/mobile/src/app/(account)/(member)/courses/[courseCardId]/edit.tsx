export { EditCourseScreen as default } from '../../../../../features/course-editor/edit-course-screen.tsx';
