import { useKeepAwake } from 'expo-keep-awake';

/** Stops the screen from locking while it is mounted. */
export function KeepAwake(): null {
  // Deactivation rejects once Android has destroyed the activity, which has released the lock already.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
