import { randomUUID } from 'node:crypto';

import { findMutation, MUTATIONS, pushEndpoint } from '@golf/domain/api';
import { createGame } from '@golf/domain/formats';
import { friendshipType, roundInviteType } from '@golf/domain/friends';
import { listDailyQuestions } from '@golf/domain/rules';
import { createStandardClubs } from '@golf/domain/strategy';
import { buildProfileSettings, buildRoundArgs } from '@golf/domain/test/builders';
import { buildCourseCardArgs } from '@golf/domain/test/course-builders';
import { buildGroupRound, GAME_ID, PLAYER_IDS } from '@golf/domain/test/group-builders';
import { buildAttempt } from '@golf/domain/test/loop-builders';
import { buildDrillLog, buildLimitation, buildPracticePlan } from '@golf/domain/test/practice-builders';
import { buildDatedEntry } from '@golf/domain/test/progress-builders';
import { buildHoleLayout } from '@golf/domain/test/strategy-builders';
import { buildSwing } from '@golf/domain/test/swing-builders';
import { buildTournamentEntry } from '@golf/domain/test/tournament-builders';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { publishNewCard, submitNewCard } from '../../test/course-submissions.ts';
import { createTestMember, expireMembership } from '../../test/test-account.ts';
import { createTestFriend } from '../../test/test-friends.ts';
import { startTestServer } from '../../test/test-server.ts';
import { searchLibrary } from '../courses/library.ts';
import { getUserVersion } from './change-log.ts';

const TODAY = '2026-05-14';
const [OWN_PLAYER_ID, GUEST_ID] = PLAYER_IDS;
const CUSTOM_RULES = { name: 'Dots', base: 'none', items: [{ label: 'Sandy', points: 1 }] };

const server = await startTestServer();
const otherMember = await createTestMember(server);
afterAll(server.stop);

// Each `prepare` function stores what a mutation needs in the account `owner`, and returns its arguments.

/** Returns a `prepare` function that applies the mutation `name`, and returns its arguments with `extraArgs`. */
function prepareAfter(name, extraArgs = {}) {
  return async (owner) => {
    const args = await MUTATION_GUARDS[name][2](owner);
    await owner.applyMutation(findMutation(name), args);
    return { ...args, roundId: args.id, ...extraArgs };
  };
}

function prepareRound({ userId }, game) {
  const round = buildGroupRound({ playerCount: game?.format === 'wolf' ? 3 : 2, game });
  return { ...round, id: randomUUID(), players: round.players.with(0, { ...round.players[0], userId }) };
}

function prepareGame(game, extraArgs = {}) {
  return async (owner) => {
    const round = prepareRound(owner, game);
    await owner.applyMutation(findMutation('createRound'), round);
    return { roundId: round.id, gameId: GAME_ID, player: { ...round.players[1], name: 'Al' }, ...extraArgs };
  };
}

function preparePastRound({ userId }) {
  const round = buildRoundArgs(userId);
  return { ...round, player: round.players[0], totalStrokes: 90, holeScores: [] };
}

async function prepareSubmission(owner) {
  const { cardId, submissionId } = await submitNewCard(owner);
  return { id: cardId, submissionId };
}

async function prepareLibraryCopy(owner) {
  const { cardId } = await publishNewCard(server, owner);
  const [{ id: libraryCourseId }] = await searchLibrary(server.database, 'pine', null);
  return buildCourseCardArgs({ id: cardId, libraryCourseId });
}

async function prepareFriendship(owner) {
  await createTestFriend(server, owner, 'Bob');
  return (await owner.listDocuments(friendshipType))[0];
}

async function prepareInvite(owner) {
  const organizer = await createTestFriend(server, owner, 'Bob');
  const round = prepareRound(organizer);
  const players = round.players.with(1, { ...round.players[1], userId: owner.userId });
  await organizer.applyMutation(findMutation('createRound'), { ...round, players });
  return (await owner.listDocuments(roundInviteType))[0];
}

function prepareRulesAnswer() {
  return { id: randomUUID(), questionId: listDailyQuestions(TODAY)[0].id, chosenIndex: 0, dailyDate: TODAY };
}

/** What another member gets for the owner's arguments. `OWN_DOCUMENT` mutations cannot name another's record. */
const [FORBIDDEN, OWN_DOCUMENT] = ['forbidden', 'applied'];
/** What the owner gets after the membership has lapsed. */
const [LOCKED, ALLOWED] = ['membershipRequired', 'applied'];

const wolfChoice = { playOrderIndex: 0, wolfId: OWN_PLAYER_ID, partnerId: null, isBlind: false };
const customEvent = { playerId: OWN_PLAYER_ID, playOrderIndex: 0, ruleItemLabel: 'Sandy' };
const skinsGame = createGame(GAME_ID, 'skins', buildGroupRound().players);

const MUTATION_GUARDS = {
  saveCourseCard: [FORBIDDEN, LOCKED, () => buildCourseCardArgs()],
  copyLibraryCourse: [FORBIDDEN, LOCKED, prepareLibraryCopy],
  submitCourseCard: [FORBIDDEN, LOCKED, prepareAfter('saveCourseCard', { submissionId: randomUUID() })],
  cancelCourseReview: [FORBIDDEN, ALLOWED, prepareSubmission],
  dismissCourseUpdate: [FORBIDDEN, ALLOWED, prepareSubmission],
  deleteCourseCard: [FORBIDDEN, ALLOWED, prepareAfter('saveCourseCard')],
  deleteFriendship: [FORBIDDEN, ALLOWED, prepareFriendship],
  acceptInvite: [FORBIDDEN, LOCKED, prepareInvite],
  declineInvite: [FORBIDDEN, ALLOWED, prepareInvite],
  saveHistoryEntry: [FORBIDDEN, LOCKED, () => buildDatedEntry(0, { type: 'lessonNote' })],
  deleteHistoryEntry: [FORBIDDEN, ALLOWED, prepareAfter('saveHistoryEntry')],
  setLoopActive: [OWN_DOCUMENT, ALLOWED, () => ({ kind: 'starter', isActive: false })],
  confirmMilestone: [OWN_DOCUMENT, LOCKED, () => ({ milestoneId: 'etiquette' })],
  saveStageAttempt: [FORBIDDEN, LOCKED, () => ({ ...buildAttempt(1, [-1]), outcomes: [true] })],
  createPracticePlan: [FORBIDDEN, LOCKED, () => buildPracticePlan(['clock-drill'])],
  setPlanItems: [FORBIDDEN, LOCKED, prepareAfter('createPracticePlan')],
  schedulePracticePlan: [FORBIDDEN, ALLOWED, prepareAfter('createPracticePlan', { scheduledOn: TODAY })],
  startPracticePlan: [FORBIDDEN, LOCKED, prepareAfter('createPracticePlan')],
  finishPracticePlan: [FORBIDDEN, ALLOWED, prepareAfter('createPracticePlan')],
  deletePracticePlan: [FORBIDDEN, ALLOWED, prepareAfter('createPracticePlan')],
  saveDrillLog: [FORBIDDEN, LOCKED, () => buildDrillLog()],
  deleteDrillLog: [FORBIDDEN, ALLOWED, prepareAfter('saveDrillLog')],
  createProfile: [OWN_DOCUMENT, ALLOWED, () => buildProfileSettings()],
  updateProfile: [OWN_DOCUMENT, ALLOWED, ({ userId }) => ({ id: userId, displayName: 'Ada' })],
  saveLimitation: [FORBIDDEN, ALLOWED, () => buildLimitation()],
  endLimitation: [FORBIDDEN, ALLOWED, prepareAfter('saveLimitation', { endedOn: TODAY })],
  deleteLimitation: [FORBIDDEN, ALLOWED, prepareAfter('saveLimitation')],
  updateReminderSettings: [OWN_DOCUMENT, ALLOWED, ({ userId }) => ({ id: userId, minuteOfDay: 600 })],
  answerDailyQuestion: [FORBIDDEN, ALLOWED, prepareRulesAnswer],
  answerPracticeQuestion: [FORBIDDEN, LOCKED, prepareRulesAnswer],
  createRound: [FORBIDDEN, LOCKED, prepareRound],
  finishRound: [FORBIDDEN, ALLOWED, prepareAfter('createRound', { status: 'abandoned' })],
  deleteRound: [FORBIDDEN, ALLOWED, prepareAfter('createRound')],
  setRoundDate: [FORBIDDEN, ALLOWED, prepareAfter('addPastRound', { playedOn: '2026-05-13' })],
  addPastRound: [FORBIDDEN, LOCKED, preparePastRound],
  setTotalStrokes: [FORBIDDEN, ALLOWED, prepareAfter('addPastRound', { totalStrokes: 89 })],
  setHoleScore: [
    FORBIDDEN,
    ALLOWED,
    prepareAfter('createRound', { playerId: GUEST_ID, playOrderIndex: 0, changes: { strokes: 5 } }),
  ],
  savePlayer: [FORBIDDEN, ALLOWED, prepareGame({ format: 'skins' })],
  removePlayer: [FORBIDDEN, ALLOWED, prepareAfter('createRound', { playerId: GUEST_ID })],
  setPlayerWithdrawn: [
    FORBIDDEN,
    ALLOWED,
    prepareAfter('createRound', { playerId: GUEST_ID, isWithdrawn: true }),
  ],
  saveGame: [FORBIDDEN, ALLOWED, prepareAfter('createRound', { game: skinsGame })],
  removeGame: [FORBIDDEN, ALLOWED, prepareGame({ format: 'skins' })],
  setPress: [FORBIDDEN, ALLOWED, prepareGame({ format: 'nassau' }, { playOrderIndex: 3, isPressed: true })],
  setWolfChoice: [FORBIDDEN, ALLOWED, prepareGame({ format: 'wolf' }, { choice: wolfChoice })],
  setCustomEvent: [
    FORBIDDEN,
    ALLOWED,
    prepareGame({ format: 'custom', rules: CUSTOM_RULES }, { event: customEvent, isRecorded: true }),
  ],
  saveRuleSet: [FORBIDDEN, LOCKED, () => ({ ...CUSTOM_RULES, id: randomUUID() })],
  deleteRuleSet: [FORBIDDEN, ALLOWED, prepareAfter('saveRuleSet')],
  saveBag: [OWN_DOCUMENT, LOCKED, ({ userId }) => ({ id: userId, clubs: createStandardClubs(150) })],
  saveHoleLayout: [
    OWN_DOCUMENT,
    LOCKED,
    ({ userId }) => ({ userId, courseCardId: randomUUID(), holeNumber: 1, layout: buildHoleLayout() }),
  ],
  createSwingAnalysis: [FORBIDDEN, LOCKED, () => buildSwing({ id: randomUUID() })],
  retrySwingAnalysis: [FORBIDDEN, LOCKED, prepareAfter('createSwingAnalysis')],
  deleteSwingAnalysis: [FORBIDDEN, ALLOWED, prepareAfter('createSwingAnalysis')],
  saveTournament: [FORBIDDEN, LOCKED, () => buildTournamentEntry()],
  deleteTournament: [FORBIDDEN, ALLOWED, prepareAfter('saveTournament')],
};

it('lists every mutation', () => {
  expect(Object.keys(MUTATION_GUARDS).sort()).toEqual(MUTATIONS.map(({ name }) => name).sort());
});

describe.each(Object.entries(MUTATION_GUARDS))('%s', (name, [otherOutcome, lapsedOutcome, prepareArgs]) => {
  const mutation = findMutation(name);
  let owner, args;

  beforeAll(async () => {
    owner = await createTestMember(server);
    args = await prepareArgs(owner);
    // A creating mutation runs once as the owner, so that the callers below name an existing record.
    const documentId = mutation.getDocumentId(args, owner.userId);
    if (!(await server.documentStore.findDocument(mutation.documentType, documentId, owner.userId)))
      await owner.applyMutation(mutation, args);
  });

  async function getOutcome(caller) {
    const { status, code } = await caller.pushMutation(mutation, args);
    return code ?? status;
  }

  it('answers a signed-out caller with 401', async () => {
    const mutations = [{ mutationId: randomUUID(), name, args, occurredAt: server.clock.getNow() }];

    expect((await server.callEndpoint(pushEndpoint, { mutations })).statusCode).toBe(401);
  });

  it('lets another member change nothing of the owner', async () => {
    const ownerVersion = await getUserVersion(server.database, owner.userId);

    expect(await getOutcome(otherMember)).toBe(otherOutcome);
    expect(await getUserVersion(server.database, owner.userId)).toEqual(ownerVersion);
  });

  it(`answers a lapsed member with ${lapsedOutcome}`, async () => {
    await expireMembership(server, owner);

    expect(await getOutcome(owner)).toBe(lapsedOutcome);
  });
});
