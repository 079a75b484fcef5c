export { CourseScreen as default } from '../../../../../features/courses/course-screen.tsx';
