import type { ChatMessage, CoachQuestion } from '@golf/domain/coach';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useSyncStatus } from '../../sync/hooks.ts';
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
  /** The reply whose plan buttons the screen shows above the composer. */
  pinnedReply: ChatMessage | undefined;
  onAsk(text: string): void;
  onEdit(question: CoachQuestion): void;
}

function Exchange({
  exchange,
  chat,
  pinnedReply,
  onAsk,
  onEdit,
}: ChatListProps & { exchange: ChatExchange }): ReactNode {
  const styles = useStyles();
  const isOnline = useSyncStatus() === 'online';
  const { question } = exchange;
  return (
    <Column gap={14} style={styles.exchange}>
      <View style={styles.bubble}>
        <Text selectable color="onHero">
          {question.text}
        </Text>
      </View>
      {exchange.status === 'answered' && (
        <CoachReply
          reply={exchange.reply}
          hasPlanActions={exchange.reply !== pinnedReply}
          onAsk={exchange.reply === chat.latestReply && !chat.isWaiting ? onAsk : undefined}
        />
      )}
      {exchange.status === 'waiting' && <TypingIndicator />}
      {exchange.status === 'failed' && (
        <Column gap={8}>
          {/* Without a connection, the screen's own notice gives the reason. */}
          {isOnline ? (
            <Notice tone="error" icon={CircleAlert} message={exchange.errorMessage} />
          ) : (
            <Text role="alert" variant="captionStrong" color="textMuted" align="right">
              Not sent. It’s saved on this phone.
            </Text>
          )}
          <Row canWrap gap={8} justify="flex-end">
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
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<ChatExchange>>(null);
  const { exchanges, activeIndex } = props.chat;
  const activeStatus = exchanges[activeIndex]?.status;
  const isFollowingRef = useRef(true);

  // An answer is read from its question down. The list holds that position through changes of layout, such as
  // the keyboard opening, until the golfer scrolls.
  const followActiveExchange = useCallback(() => {
    if (!isFollowingRef.current) return;
    requestAnimationFrame(() =>
      listRef.current?.scrollToIndex({ index: activeIndex, animated: !isMotionReduced }),
    );
  }, [activeIndex, isMotionReduced]);

  useEffect(() => {
    isFollowingRef.current = true;
    followActiveExchange();
  }, [followActiveExchange, activeStatus]);

  return (
    <Column flex={1} onLayout={followActiveExchange}>
      <FlashList
        ref={listRef}
        data={exchanges}
        initialScrollIndex={activeIndex}
        keyExtractor={({ question }) => question.messageId}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <View onLayout={() => index === activeIndex && followActiveExchange()}>
            <Exchange exchange={item} {...props} />
          </View>
        )}
        onScrollBeginDrag={() => (isFollowingRef.current = false)}
      />
    </Column>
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
