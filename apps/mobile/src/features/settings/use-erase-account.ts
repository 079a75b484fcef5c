import { useServices } from '../../services/services.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useToast } from '../../ui/index.ts';
import { useSession } from '../auth/session.tsx';

/** Returns a function that returns to sign-in and erases this phone's copy of the account. */
export function useEraseAccount(): () => Promise<void> {
  const { accountStorage, mediaFiles, exportSharer, notifications, analytics } = useServices();
  const { userId, syncClient } = useAccount();
  const { endSession } = useSession();
  const showToast = useToast();

  return async () => {
    syncClient.stop();
    endSession('signedOut');
    const eraseSteps = [
      () => accountStorage.deleteRowStorage(userId),
      () => mediaFiles.deleteAccountFiles(userId),
      () => exportSharer.deleteExports(),
      () => notifications.replaceSchedule([]),
    ];
    for (const runStep of eraseSteps) {
      try {
        await runStep();
      } catch (error) {
        analytics.captureException(error);
        showToast({
          tone: 'error',
          message: 'Some data is still on this phone. Remove the app to erase it.',
        });
      }
    }
  };
}
