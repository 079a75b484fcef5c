export { NewRuleSetScreen as default } from '../../../../features/games/rule-set-editor-screen.tsx';
