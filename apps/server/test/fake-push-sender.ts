import type { NotificationContent } from '@golf/domain/notifications';

import type { PushSender } from '../src/push/push-sender.ts';

export interface FakePushSender extends PushSender {
  getSentContents(pushToken: string): NotificationContent[];
}

export function createFakePushSender(): FakePushSender {
  const sentPushes: { pushTokens: string[]; content: NotificationContent }[] = [];
  return {
    async sendPush(pushTokens, content) {
      sentPushes.push({ pushTokens, content });
      return { pushTokensByReceiptId: {}, unregisteredPushTokens: [] };
    },
    findUnregisteredTokens: async () => [],
    getSentContents: (pushToken) =>
      sentPushes.filter((push) => push.pushTokens.includes(pushToken)).map((push) => push.content),
  };
}
