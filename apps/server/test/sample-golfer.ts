import { randomUUID } from 'node:crypto';

import type { ChatMessage } from '@golf/domain/coach';
import type { HistoryEntry } from '@golf/domain/history';
import type { Limitation, ProfileSettings } from '@golf/domain/profile';
import type { Round } from '@golf/domain/rounds';
import { FAULTS, type BodyArea, type FaultCode } from '@golf/domain/skills';
import { buildFinishedRound, buildProfileSettings, buildTeeSet, USER_ID } from '@golf/domain/test/builders';
import type { Tournament } from '@golf/domain/tournaments';
import { uniq } from 'es-toolkit';

import type { ChatReply } from '../src/coach/chat-request.ts';
import { buildGolferContext, type GolferContext, type GolferDocuments } from '../src/coach/golfer-context.ts';
import { parseQuestion } from '../src/coach/language/question.ts';
import { answerByRules } from '../src/coach/rules/rule-based-coach.ts';

const NOW = '2026-05-14T12:00:00.000Z';

/** Builds a round of 90 at Pine Hollow: a bogey on every hole, with a three-putt on every second one. */
function buildThreePuttRound(playedOn: string): Round {
  const scores = buildTeeSet().holes.map(({ par }, index) => ({
    strokes: par + 1,
    putts: 2 + (index % 2),
    fairway: par > 3 ? ('hit' as const) : null,
  }));
  return buildFinishedRound(scores, { playedOn, startedAt: `${playedOn}T09:00:00.000Z` });
}

export function buildHistoryEntry(
  type: HistoryEntry['type'],
  text: string,
  faultCodes: FaultCode[],
): HistoryEntry {
  const categories = uniq(faultCodes.map((faultCode) => FAULTS[faultCode].category));
  const createdAt = '2026-05-12T12:00:00.000Z';
  return {
    id: randomUUID(),
    userId: USER_ID,
    type,
    text,
    categories,
    faultCodes,
    absentFaultCodes: [],
    mediaKey: null,
    createdAt,
  };
}

export function buildLimitation(area: BodyArea, severity: number): Limitation {
  return { id: randomUUID(), userId: USER_ID, area, severity, startedOn: '2026-05-01', endedOn: null };
}

/** Builds an event on fast greens, 16 days after the sample golfer's present. */
export function buildTournament(fields: Partial<Tournament> = {}): Tournament {
  return {
    id: randomUUID(),
    userId: USER_ID,
    name: 'Club Championship',
    date: '2026-05-30',
    startedOn: '2026-05-01',
    courseCardId: null,
    teeSetId: null,
    features: ['fastGreens'],
    dreadedHoles: [],
    practiceMinutes: 45,
    practiceLocations: ['range'],
    ...fields,
  };
}

/** Builds a golfer whose three rounds show a putting problem, unless `documents` replaces them. */
export function buildGolfer(
  documents: Partial<GolferDocuments> = {},
  settings: Partial<ProfileSettings> = {},
): GolferContext {
  return buildGolferContext(
    {
      profile: { ...buildProfileSettings(settings), id: USER_ID, createdAt: NOW },
      rounds: ['2026-04-26', '2026-05-03', '2026-05-10'].map(buildThreePuttRound),
      drillLogs: [],
      historyEntries: [],
      limitations: [],
      clubs: [],
      tournaments: [],
      ...documents,
    },
    new Date(NOW),
  );
}

export function buildChatMessage(
  role: ChatMessage['role'],
  { text, ...attachments }: ChatReply,
): ChatMessage {
  return { id: randomUUID(), userId: USER_ID, role, text, attachments, createdAt: NOW };
}

/** Returns a function that puts a question to the rule-based coach, in one continuing conversation. */
export function startConversation(golfer = buildGolfer()): (text: string) => ChatReply {
  const conversation: ChatMessage[] = [];
  return (text) => {
    const reply = answerByRules(parseQuestion({ text, conversation, golfer }));
    conversation.push(buildChatMessage('user', { text }), buildChatMessage('coach', reply));
    return reply;
  };
}

/** Returns the reply to the last of `texts`. */
export function askInTurn(texts: string[], golfer = buildGolfer()) {
  return texts.map(startConversation(golfer)).at(-1);
}
