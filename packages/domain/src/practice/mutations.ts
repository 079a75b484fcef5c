import type { Mutation } from '../sync/index.ts';
import { deleteDrillLog, saveDrillLog } from './drill-log.ts';
import {
  createPracticePlan,
  deletePracticePlan,
  finishPracticePlan,
  schedulePracticePlan,
  setPlanItems,
  startPracticePlan,
} from './practice-plan.ts';

export const practiceMutations: Mutation[] = [
  createPracticePlan,
  setPlanItems,
  schedulePracticePlan,
  startPracticePlan,
  finishPracticePlan,
  deletePracticePlan,
  saveDrillLog,
  deleteDrillLog,
];
