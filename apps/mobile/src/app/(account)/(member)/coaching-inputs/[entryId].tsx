export { EntryScreen as default } from '../../../../features/coaching-inputs/entry-screen.tsx';
