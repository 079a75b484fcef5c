import { NOTIFICATION_CHANNEL_ID, type NotificationContent } from '@golf/domain/notifications';
import { getItemAt } from '@golf/domain/primitives';
import { Expo, type ExpoPushReceipt } from 'expo-server-sdk';

interface PushResult {
  pushTokensByReceiptId: Record<string, string>;
  unregisteredPushTokens: string[];
}

export interface PushSender {
  sendPush(pushTokens: string[], content: NotificationContent): Promise<PushResult>;
  /** Reads the receipts of an earlier `sendPush`, and returns the tokens that no device has any longer. */
  findUnregisteredTokens(pushTokensByReceiptId: Record<string, string>): Promise<string[]>;
}

function isUnregistered(receipt: ExpoPushReceipt | undefined): boolean {
  return receipt?.status === 'error' && receipt.details?.error === 'DeviceNotRegistered';
}

export function createExpoPushSender(accessToken: string | undefined): PushSender {
  const expo = new Expo({ accessToken });
  return {
    async sendPush(pushTokens, { title, body, path }) {
      const messages = pushTokens.map((to) => ({
        to,
        title,
        body,
        data: { path },
        channelId: NOTIFICATION_CHANNEL_ID,
      }));
      const ticketChunks = await Promise.all(
        expo.chunkPushNotifications(messages).map((chunk) => expo.sendPushNotificationsAsync(chunk)),
      );
      const tickets = ticketChunks.flat();
      return {
        pushTokensByReceiptId: Object.fromEntries(
          tickets.flatMap((ticket, index) =>
            ticket.status === 'ok' ? [[ticket.id, getItemAt(pushTokens, index)]] : [],
          ),
        ),
        unregisteredPushTokens: pushTokens.filter((_pushToken, index) => isUnregistered(tickets[index])),
      };
    },
    async findUnregisteredTokens(pushTokensByReceiptId) {
      const receipts = await expo.getPushNotificationReceiptsAsync(Object.keys(pushTokensByReceiptId));
      return Object.entries(pushTokensByReceiptId).flatMap(([receiptId, pushToken]) =>
        isUnregistered(receipts[receiptId]) ? [pushToken] : [],
      );
    },
  };
}
