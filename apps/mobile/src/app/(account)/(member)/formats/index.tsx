export { RuleSetsScreen as default } from '../../../../features/games/rule-sets-screen.tsx';
