import { MutationRejection, type DocumentType, type Mutation, type SyncDocument } from '@golf/domain/sync';
import { useIsFocused } from 'expo-router';
import { noop } from 'es-toolkit/function/noop';
import { useCallback, useSyncExternalStore } from 'react';

import { useToast } from '../ui/index.ts';
import { useAccount } from './account-context.ts';
import type { LocalStore } from './local-store.ts';
import type { LocalValue } from './local-values.ts';
import { StorageError } from './row-store.ts';
import type { SyncStatus } from './sync-client.ts';

function skipSubscription(): () => void {
  return noop;
}

/**
 * Renders again when `selectValue` returns another identity. A covered screen catches up when it regains
 * focus, so a score tap never recomputes the screens beneath Live Round.
 */
export function useStoreValue<Value>(selectValue: (store: LocalStore) => Value): Value {
  const { store } = useAccount();
  return useSyncExternalStore(useIsFocused() ? store.subscribe : skipSubscription, () => selectValue(store));
}

export function useDocument<Document extends SyncDocument>(
  documentType: DocumentType<Document>,
  id: string,
): Document | null {
  return useStoreValue((store) => store.getDocument(documentType, id));
}

/** Returns the documents in no particular order. The array keeps its identity until one of them changes. */
export function useDocuments<Document extends SyncDocument>(
  documentType: DocumentType<Document>,
): readonly Document[] {
  return useStoreValue((store) => store.getDocuments(documentType));
}

/** Returns a function that runs a write, and shows the reason and returns false when it is refused. */
export function useGuardedWrite(): (writeToStore: (store: LocalStore) => void) => boolean {
  const { store } = useAccount();
  const showToast = useToast();
  return useCallback(
    (writeToStore) => {
      try {
        writeToStore(store);
        return true;
      } catch (error) {
        if (!(error instanceof MutationRejection || error instanceof StorageError)) throw error;
        showToast({ message: error.message, tone: 'error' });
        return false;
      }
    },
    [store, showToast],
  );
}

/** Returns a function that saves a mutation on this phone. It returns false, and tells the golfer why, when it cannot. */
export function useEnqueueMutation(): <Args>(mutation: Mutation<Args>, args: NoInfer<Args>) => boolean {
  const runWrite = useGuardedWrite();
  return useCallback(
    (mutation, args) => runWrite((store) => store.enqueueMutation(mutation, args)),
    [runWrite],
  );
}

export function useLocalValue<Value>(localValue: LocalValue<Value>): [Value, (value: Value) => boolean] {
  const runWrite = useGuardedWrite();
  const setValue = useCallback(
    (value: Value) => runWrite((store) => store.setLocalValue(localValue, value)),
    [runWrite, localValue],
  );
  return [useStoreValue((store) => store.getLocalValue(localValue)), setValue];
}

export function useSyncStatus(): SyncStatus {
  const { syncClient } = useAccount();
  return useSyncExternalStore(syncClient.subscribe, syncClient.getStatus);
}
