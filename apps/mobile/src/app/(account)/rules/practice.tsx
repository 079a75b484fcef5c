export { RulesPracticeScreen as default } from '../../../features/rules/rules-practice-screen.tsx';
