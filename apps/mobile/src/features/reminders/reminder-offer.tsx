import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useLocalValue } from '../../sync/hooks.ts';
import type { LocalValue } from '../../sync/local-values.ts';
import { Button, Card, Column, IconTile, Row, Text } from '../../ui/index.ts';
import { useNotificationPermission } from './use-notification-permission.ts';

const IS_OFFER_ANSWERED: LocalValue<boolean> = {
  key: 'isReminderOfferAnswered',
  schema: z.boolean(),
  defaultValue: false,
};

/** Explains reminders with `message` before the system's permission prompt. It shows until it is answered once. */
export function ReminderOffer({ message }: { message: string }): ReactNode {
  const { permission, requestPermission } = useNotificationPermission();
  const [isAnswered, setIsAnswered] = useLocalValue(IS_OFFER_ANSWERED);

  function acceptOffer(): void {
    setIsAnswered(true);
    requestPermission();
  }

  if (permission !== 'undetermined' || isAnswered) return null;
  return (
    <Card variant="tint">
      <Row gap={12}>
        <IconTile icon={Bell} backgroundColor="surface" />
        <Column flex={1}>
          <Text variant="bodyStrong">{message}</Text>
          <Text variant="caption" color="textMuted">
            Never more than one reminder a day.
          </Text>
        </Column>
      </Row>
      <Row justify="flex-end" canWrap>
        <Button variant="link" size="small" label="No thanks" onPress={() => setIsAnswered(true)} />
        <Button size="small" label="Remind me" onPress={acceptOffer} />
      </Row>
    </Card>
  );
}
