import { randomUUID } from 'node:crypto';

import { chatMessageType, sortChatMessages, type CoachQuestion } from '@golf/domain/coach';
import { HOUR_MS } from '@golf/domain/primitives';
import { desc, eq } from 'drizzle-orm';

import type { JobContext } from '../context.ts';
import { enforceRateLimit } from '../http/rate-limit.ts';
import type { SyncTransaction } from '../sync/repository.ts';
import { loadGolferContext } from './golfer-context.ts';
import { chatMessages } from './tables.ts';

const QUESTION_LIMIT = { name: 'coachQuestion', maxCount: 40, windowMs: HOUR_MS };
const CONVERSATION_MESSAGE_COUNT = 20;
const MAX_STORED_MESSAGE_COUNT = 1000;

/** Deletes the messages of `userId` except the newest `keptCount`. */
export async function deleteMessages(
  transaction: SyncTransaction,
  userId: string,
  keptCount: number,
): Promise<void> {
  const rows = await transaction.database
    .select({ id: chatMessages.id })
    .from(chatMessages)
    .where(eq(chatMessages.userId, userId))
    .orderBy(desc(chatMessages.createdAt))
    .offset(keptCount);
  for (const { id } of rows) await transaction.updateDocument(chatMessageType, id, () => null);
}

/** Stores the question together with its answer, or neither. A repeated `messageId` changes nothing. */
export async function askCoach(
  context: JobContext,
  userId: string,
  { messageId, text }: CoachQuestion,
): Promise<void> {
  const { documentStore, coachModel, clock } = context;
  if (await documentStore.findDocument(chatMessageType, messageId, userId)) return;
  await enforceRateLimit(context, QUESTION_LIMIT, userId);

  const golfer = await loadGolferContext(documentStore, userId, clock.getNow());
  const conversation = sortChatMessages(
    await documentStore.listDocuments(chatMessageType, userId, CONVERSATION_MESSAGE_COUNT),
  );
  const { text: replyText, ...attachments } = await coachModel.answerQuestion({ text, conversation, golfer });

  // `createdAt` orders the chat, so it must increase even when the clocks of two instances differ.
  const askedAtMs = Math.max(
    clock.getNow().getTime(),
    ...conversation.map(({ createdAt }) => Date.parse(createdAt) + 1),
  );
  const question = {
    id: messageId,
    userId,
    role: 'user',
    text,
    attachments: {},
    createdAt: new Date(askedAtMs).toISOString(),
  } as const;
  const reply = {
    id: randomUUID(),
    userId,
    role: 'coach',
    text: replyText,
    attachments,
    createdAt: new Date(askedAtMs + 1).toISOString(),
  } as const;

  await documentStore.runTransaction(async (transaction) => {
    const storedQuestion = await transaction.updateDocument(
      chatMessageType,
      messageId,
      (existing) => existing ?? question,
    );
    if (storedQuestion !== question) return;
    await transaction.updateDocument(chatMessageType, reply.id, () => reply);
    await deleteMessages(transaction, userId, MAX_STORED_MESSAGE_COUNT);
  });
}
