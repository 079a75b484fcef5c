import type { Round } from '@golf/domain/rounds';
import { MutationRejection, parseMutationArgs, requireDocument, type Mutation } from '@golf/domain/sync';

import { useAccount } from '../../sync/account-context.ts';
import { StorageError } from '../../sync/row-store.ts';

/** Lets the same controls change an unsaved draft and a live round, under the same rules. */
export interface RoundEditor {
  round: Round;
  /** Returns why the change was refused, or null. A sheet covers toasts, so it shows the reason itself. */
  applyEdit<Args>(mutation: Mutation<Args, Round>, args: NoInfer<Args>): string | null;
}

function catchRefusal(runEdit: () => void): string | null {
  try {
    runEdit();
    return null;
  } catch (error) {
    if (error instanceof MutationRejection || error instanceof StorageError) return error.message;
    throw error;
  }
}

export function useDraftEditor(draft: Round, setDraft: (draft: Round) => void): RoundEditor {
  const context = { userId: useAccount().userId, occurredAt: draft.startedAt };
  return {
    round: draft,
    applyEdit: (mutation, args) =>
      catchRefusal(() =>
        setDraft(requireDocument(mutation.applyChange(draft, parseMutationArgs(mutation, args), context))),
      ),
  };
}

export function useLiveEditor(round: Round): RoundEditor {
  const { store } = useAccount();
  return { round, applyEdit: (mutation, args) => catchRefusal(() => store.enqueueMutation(mutation, args)) };
}
