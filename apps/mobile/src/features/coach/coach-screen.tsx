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
import { useChat, type Chat } from './use-chat.ts';
import { useCoachProviders } from './use-coach-providers.ts';

const DEFAULT_SUGGESTIONS = [
  'What should I work on?',
  'Review my last round',
  'Get me ready for my next round',
  'What did my last swing show?',
];

function listSuggestions({ latestReply }: Chat): string[] {
  if (!latestReply || latestReply.attachments.plan) return [];
  const { suggestions = [] } = latestReply.attachments;
  return suggestions.length > 0 ? suggestions : DEFAULT_SUGGESTIONS;
}

export function CoachScreen(): ReactNode {
  const chat = useChat();
  const { latestReply, isWaiting } = chat;
  const { hasAiConsent } = useProfile();
  const needsConsent = useCoachProviders().chat !== null && hasAiConsent === null;
  const isMember = useMembershipStatus() === 'active';
  const [draft, setDraft] = useState('');
  const [textAwaitingConsent, setTextAwaitingConsent] = useState<string | null>(null);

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
          <SyncNotice offlineMessage="Needs connection. You can still read your chat." />
        </Column>
        {chat.exchanges.length > 0 ? (
          <ChatList chat={chat} onEdit={editQuestion} />
        ) : (
          <ChatWelcome onAsk={askQuestion} />
        )}
        <Divider />
        <Column gap={8} style={styles.footer}>
          {isMember && !isWaiting && latestReply?.attachments.plan && (
            <Column style={styles.margins}>
              <PlanActions
                messageId={latestReply.id}
                plan={latestReply.attachments.plan}
                onAsk={askQuestion}
              />
            </Column>
          )}
          {isMember ? (
            <Composer
              draft={draft}
              suggestions={listSuggestions(chat)}
              isWaiting={isWaiting}
              onChangeDraft={setDraft}
              onAsk={askQuestion}
            />
          ) : (
            <Column style={styles.margins}>
              <Notice
                icon={Lock}
                message="Renew your membership to ask your coach."
                action={{ label: 'Renew', onPress: () => router.push('/paywall') }}
              />
            </Column>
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
  footer: { paddingTop: 10, paddingBottom: 8 },
});
