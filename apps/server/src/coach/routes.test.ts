import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import {
  askCoachEndpoint,
  chatMessageType,
  clearChatEndpoint,
  sortChatMessages,
  transcribeRecapEndpoint,
} from '@golf/domain/coach';
import { deleteHistoryEntry, saveHistoryEntry } from '@golf/domain/history';
import { updateProfile } from '@golf/domain/profile';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { SAMPLE_WAV } from '../../test/sample-media.ts';
import { createTestMember, expireMembership, type TestAccount } from '../../test/test-account.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';
import { registerMediaJobs } from '../media/jobs.ts';

let server: TestServer;
let member: TestAccount;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  member = await createTestMember(server, { hasAiConsent: null });
});
afterAll(() => server.stop());

function askQuestion(text: string, messageId = randomUUID(), account = member) {
  return server.callEndpoint(askCoachEndpoint, { messageId, text }, account);
}

async function listMessages(account = member) {
  return sortChatMessages(await account.listDocuments(chatMessageType));
}

describe('chat', () => {
  it('stores the question before its answer', async () => {
    await askQuestion('  Why do I slice? ');

    expect(await listMessages()).toMatchObject([
      { role: 'user', text: 'Why do I slice?' },
      { role: 'coach', text: expect.stringContaining('A slice curves right') },
    ]);
  });

  it('reads a follow-up against the stored conversation', async () => {
    await askQuestion('an hour at the range');

    await askQuestion('make it shorter');

    expect((await listMessages()).at(-1).attachments.plan).toMatchObject({ minutes: 40, location: 'range' });
  });

  it('uses the language model after consent', async () => {
    await member.applyMutation(updateProfile, { hasAiConsent: true });

    await askQuestion('Why do I slice?');

    expect((await listMessages()).at(-1).text).toBe('Work on your putting pace.');
  });

  it('answers concurrent retries once', async () => {
    const messageId = randomUUID();

    await Promise.all(range(3).map(() => askQuestion('hello', messageId)));

    expect(await listMessages()).toHaveLength(2);
  });

  it('does not let another account overwrite a message', async () => {
    const messageId = randomUUID();
    await askQuestion('hello', messageId);

    await askQuestion('thanks', messageId, await createTestMember(server));

    expect((await listMessages())[0].text).toBe('hello');
  });

  it('stores nothing when the coach fails', async () => {
    vi.spyOn(server.coachModel, 'answerQuestion').mockRejectedValueOnce(new Error('failure'));

    await askQuestion('hello');

    expect(await listMessages()).toEqual([]);
  });

  it.each([
    ['blank', ' ', 'Type a question first.'],
    ['overlong', 'a'.repeat(1001), 'Keep it to 1000 characters.'],
  ])('refuses a %s question', async (_description, text, expectedMessage) => {
    expect((await askQuestion(text)).json().message).toBe(expectedMessage);
  });

  it('refuses a lapsed member', async () => {
    await expireMembership(server, member);

    expect((await askQuestion('hello')).statusCode).toBe(403);
  });

  it('limits a member to 40 questions an hour', async () => {
    const responses = await Promise.all(range(41).map(() => askQuestion('thanks')));

    expect(responses.filter((response) => response.statusCode === 429)).toHaveLength(1);
  });

  it('clears only the caller’s chat', async () => {
    const otherMember = await createTestMember(server);
    await askQuestion('hello');
    await askQuestion('hello', randomUUID(), otherMember);

    await server.callEndpoint(clearChatEndpoint, {}, member);

    expect(await listMessages()).toEqual([]);
    expect(await listMessages(otherMember)).toHaveLength(2);
  });
});

describe('recording', () => {
  const mediaKey = randomUUID();

  beforeEach(() =>
    server.mediaStore.saveFile({ userId: member.userId, mediaKey }, Readable.from(SAMPLE_WAV), {
      kind: 'audio',
      byteCount: SAMPLE_WAV.length,
    }),
  );

  it('is transcribed after consent', async () => {
    await member.applyMutation(updateProfile, { hasAiConsent: true });

    const response = await server.callEndpoint(transcribeRecapEndpoint, { mediaKey }, member);

    expect(response.json().text).toContain('I kept slicing');
  });

  it('is not transcribed without consent', async () => {
    expect((await server.callEndpoint(transcribeRecapEndpoint, { mediaKey }, member)).json().code).toBe(
      'consentRequired',
    );
  });

  it('is not transcribed for another account', async () => {
    const otherMember = await createTestMember(server, { hasAiConsent: true });

    expect((await server.callEndpoint(transcribeRecapEndpoint, { mediaKey }, otherMember)).statusCode).toBe(
      404,
    );
  });

  it('is deleted with its recap', async () => {
    const id = randomUUID();
    await member.applyMutation(saveHistoryEntry, {
      id,
      type: 'voice',
      text: 'Sliced it.',
      categories: [],
      faultCodes: [],
      mediaKey,
    });

    await member.applyMutation(deleteHistoryEntry, { id });
    await registerMediaJobs(server);

    await expect.poll(() => server.mediaStore.hasFile({ userId: member.userId, mediaKey })).toBe(false);
  });
});
