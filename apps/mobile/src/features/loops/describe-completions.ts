import type { LoopKind } from '@golf/domain/loops';

export function describeCompletions(kind: LoopKind, completions: readonly boolean[]): string {
  return `${completions.filter(Boolean).length} of ${completions.length} ${kind === 'starter' ? 'milestones' : 'stages'}`;
}
