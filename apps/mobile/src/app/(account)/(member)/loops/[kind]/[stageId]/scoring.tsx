export { ScoringScreen as default } from '../../../../../../features/loops/challenger/scoring-screen.tsx';
