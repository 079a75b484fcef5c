export { ErrorScreen as ErrorBoundary } from '../features/monitoring/error-screen.tsx';
export { RootLayout as default } from '../shell/root-layout.tsx';
