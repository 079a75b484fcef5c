import type { Mutation } from '../sync/index.ts';
import { confirmMilestone, setLoopActive } from './loop.ts';
import { saveStageAttempt } from './stage-attempt.ts';

export const loopMutations: Mutation[] = [setLoopActive, confirmMilestone, saveStageAttempt];
