export { RulesRangeScreen as default } from '../../../features/rules/rules-range-screen.tsx';
