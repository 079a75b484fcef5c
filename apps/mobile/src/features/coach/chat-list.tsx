import type { CoachQuestion } from '@golf/domain/coach';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  Button,
  Column,
  createThemedStyles,
  Notice,
  RADIUS,
  Row,
  SCREEN_MARGIN,
  Text,
} from '../../ui/index.ts';
import { CoachReply } from './coach-reply.tsx';
import { TypingIndicator } from './typing-indicator.tsx';
import type { Chat, ChatExchange } from './use-chat.ts';

interface ChatListProps {
  chat: Chat;
  onEdit(question: CoachQuestion): void;
}

function Exchange({ exchange, chat, onEdit }: ChatListProps & { exchange: ChatExchange }): ReactNode {
  const styles = useStyles();
  const { question } = exchange;
  return (
    <Column gap={14} style={styles.exchange}>
      <View style={styles.bubble}>
        <Text selectable color="onHero">
          {question.text}
        </Text>
      </View>
      {exchange.status === 'answered' && (
        <CoachReply reply={exchange.reply} isLatest={exchange.reply === chat.latestReply} />
      )}
      {exchange.status === 'waiting' && <TypingIndicator />}
      {exchange.status === 'failed' && (
        <Column gap={8}>
          <Notice tone="error" icon={CircleAlert} message={exchange.errorMessage} />
          <Row gap={8} justify="flex-end">
            <Button
              variant="secondary"
              size="small"
              icon={Pencil}
              label="Edit"
              onPress={() => onEdit(question)}
            />
            <Button
              size="small"
              icon={RotateCw}
              label="Try again"
              onPress={() => chat.retryQuestion(question)}
            />
          </Row>
        </Column>
      )}
    </Column>
  );
}

export function ChatList(props: ChatListProps): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<ChatExchange>>(null);
  const { exchanges, activeIndex } = props.chat;
  const activeStatus = exchanges[activeIndex]?.status;

  // An answer is read from its first line, so the list scrolls to its question and not to the end.
  useEffect(() => {
    void listRef.current?.scrollToIndex({ index: activeIndex, animated: true });
  }, [activeIndex, activeStatus]);

  return (
    <FlashList
      ref={listRef}
      data={exchanges}
      initialScrollIndex={activeIndex}
      keyExtractor={({ question }) => question.messageId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      renderItem={({ item }) => <Exchange exchange={item} {...props} />}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: SCREEN_MARGIN },
  exchange: { paddingTop: 8, paddingBottom: 18 },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '84%',
    paddingHorizontal: 16,
    paddingVertical: 11,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: 6,
    backgroundColor: colors.hero,
  },
}));
