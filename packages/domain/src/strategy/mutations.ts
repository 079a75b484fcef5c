import type { Mutation } from '../sync/index.ts';
import { saveBag } from './bag.ts';
import { saveHoleLayout } from './hole-layout.ts';

export const strategyMutations: Mutation[] = [saveBag, saveHoleLayout];
