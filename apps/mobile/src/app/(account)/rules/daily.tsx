export { DailyRuleScreen as default } from '../../../features/rules/daily-rule-screen.tsx';
