import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../services/services.ts';

/** Returns a function that asks to show invites and scores as notifications, unless the golfer has already answered. */
export function useOfferPushes(): () => void {
  const { notifications } = useServices();
  return useMutation({
    async mutationFn() {
      if ((await notifications.getPermission()) === 'undetermined') await notifications.requestPermission();
    },
  }).mutate;
}
