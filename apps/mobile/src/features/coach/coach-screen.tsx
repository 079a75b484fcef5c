import type { CoachQuestion } from '@golf/domain/coach';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { AiNotice, Column, Divider, Notice, Screen, SCREEN_MARGIN } from '../../ui/index.ts';
import { useMembershipStatus } from '../membership/use-membership.ts';
import { useProfile } from '../profile/use-profile.ts';
import { SyncNotice } from '../sync-status/sync-notice.tsx';
import { ChatList } from './chat-list.tsx';
import { ChatWelcome } from './chat-welcome.tsx';
import { CoachHeader } from './coach-header.tsx';
import { Composer } from './composer.tsx';
import { ConsentSheet } from './consent-sheet.tsx';
import { PlanActions } from './plan-actions.tsx';
import { useChat } from './use-chat.ts';
import { useCoachProviders } from './use-coach-providers.ts';

export function CoachScreen(): ReactNode {
  const chat = useChat();
  const { hasAiConsent } = useProfile();
  const needsConsent = useCoachProviders().chat !== null && hasAiConsent === null;
  const isMember = useMembershipStatus() === 'active';
  const [draft, setDraft] = useState('');
  const [textAwaitingConsent, setTextAwaitingConsent] = useState<string | null>(null);
  // While a question is typed the keyboard leaves no room for a bar, so the plan's buttons return to its card.
  const pinnedReply = draft === '' && isMember && !chat.isWaiting ? chat.latestReply : undefined;

  function sendQuestion(text: string): void {
    if (chat.askQuestion(text) && text === draft.trim()) setDraft('');
  }

  function askQuestion(text: string): void {
    Keyboard.dismiss();
    if (!isMember) router.push('/paywall');
    else if (needsConsent) setTextAwaitingConsent(text);
    else sendQuestion(text);
  }

  function editQuestion(question: CoachQuestion): void {
    setDraft(`${question.text} ${draft}`.trim());
    chat.removeQuestion(question);
  }

  return (
    <Screen header={<CoachHeader />} isScrollable={false}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.chat}>
        <Column gap={8} style={styles.margins}>
          <SyncNotice offlineMessage="Needs connection to answer. In an emergency, call for help." />
        </Column>
        {chat.exchanges.length > 0 ? (
          <ChatList chat={chat} pinnedReply={pinnedReply} onAsk={askQuestion} onEdit={editQuestion} />
        ) : (
          <ChatWelcome onAsk={askQuestion} />
        )}
        <Divider />
        <Column gap={3} style={[styles.margins, styles.footer]}>
          {pinnedReply?.attachments.plan && (
            <Column style={styles.planBar}>
              <PlanActions
                messageId={pinnedReply.id}
                plan={pinnedReply.attachments.plan}
                onAsk={askQuestion}
              />
            </Column>
          )}
          {isMember ? (
            <Composer draft={draft} isWaiting={chat.isWaiting} onChangeDraft={setDraft} onAsk={askQuestion} />
          ) : (
            <Notice
              icon={Lock}
              message="Renew to ask your coach."
              action={{ label: 'Renew', onPress: () => router.push('/paywall') }}
            />
          )}
          <AiNotice />
        </Column>
      </KeyboardAvoidingView>
      <ConsentSheet
        isOpen={textAwaitingConsent !== null}
        declineLabel="Use the built-in coach"
        onDecide={() => textAwaitingConsent && sendQuestion(textAwaitingConsent)}
        onClose={() => setTextAwaitingConsent(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chat: { flex: 1 },
  margins: { paddingHorizontal: SCREEN_MARGIN },
  planBar: { marginBottom: 5 },
  footer: { paddingTop: 8, paddingBottom: 4 },
});
