export { describeCompletions } from './describe-completions.ts';
