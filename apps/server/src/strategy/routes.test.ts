import { randomUUID } from 'node:crypto';

import { createRound, deleteRound, finishRound } from '@golf/domain/rounds';
import {
  bagType,
  courseLayoutType,
  createStandardClubs,
  gamePlanType,
  generateGamePlanEndpoint,
  isPlanOutdated,
  saveBag,
  saveHoleLayout,
} from '@golf/domain/strategy';
import { buildCourse, buildRoundArgs } from '@golf/domain/test/builders';
import { buildHazard, buildHoleLayout } from '@golf/domain/test/strategy-builders';
import { buildTournamentEntry } from '@golf/domain/test/tournament-builders';
import { saveTournament, tournamentType } from '@golf/domain/tournaments';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createTestMember, expireMembership, type TestAccount } from '../../test/test-account.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';

const COURSE_CARD_ID = randomUUID();
const WATER_ON_FIRST_HOLE = {
  courseCardId: COURSE_CARD_ID,
  holeNumber: 1,
  layout: buildHoleLayout({ hazards: [buildHazard('water', 'right', 300, 0)], bearingDegrees: 225 }),
};

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function startRound({ hasBag = true, position = null } = {}) {
  const golfer = await createTestMember(server);
  const args = buildRoundArgs(golfer.userId, {
    courseCardId: COURSE_CARD_ID,
    course: buildCourse({ position }),
  });
  await golfer.applyMutation(createRound, args);
  if (hasBag) await golfer.applyMutation(saveBag, { clubs: createStandardClubs(147.6) });
  return { golfer, roundId: args.id };
}

function requestPlan(caller: TestAccount | undefined, roundId: string, riskLevel = 'balanced') {
  return server.callEndpoint(
    generateGamePlanEndpoint,
    { roundId, riskLevel, teeTime: '2026-05-14T09:00:00.000Z' },
    caller,
  );
}

async function generatePlan(golfer: TestAccount, roundId: string) {
  await requestPlan(golfer, roundId);
  return (await golfer.listDocuments(gamePlanType))[0];
}

describe('generating a game plan', () => {
  it('stores a plan for every hole', async () => {
    const { golfer, roundId } = await startRound();

    expect((await generatePlan(golfer, roundId)).holes).toHaveLength(18);
  });

  it('replaces the earlier plan', async () => {
    const { golfer, roundId } = await startRound();
    await requestPlan(golfer, roundId);

    await requestPlan(golfer, roundId, 'safe');

    expect(await golfer.listDocuments(gamePlanType)).toMatchObject([{ riskLevel: 'safe' }]);
  });

  it('combines the course’s weather with the golfer’s layout', async () => {
    const { golfer, roundId } = await startRound({ position: { latitude: 32.8, longitude: -117.1 } });
    await golfer.applyMutation(saveHoleLayout, WATER_ON_FIRST_HOLE);

    const { holes } = await generatePlan(golfer, roundId);

    expect(holes[0].weather).toMatchObject({ temperatureFahrenheit: 64.2, relativeWind: 'head' });
  });

  it('omits weather for a course without a position', async () => {
    const { golfer, roundId } = await startRound();

    expect((await generatePlan(golfer, roundId)).holes.filter((hole) => hole.weather)).toEqual([]);
  });

  it('stores a plan that is current against the stored bag and layouts', async () => {
    const { golfer, roundId } = await startRound();
    await golfer.applyMutation(saveHoleLayout, WATER_ON_FIRST_HOLE);
    const [bag] = await golfer.listDocuments(bagType);
    const [courseLayout] = await golfer.listDocuments(courseLayoutType);

    expect(isPlanOutdated(await generatePlan(golfer, roundId), bag.clubs, courseLayout)).toBe(false);
  });

  it('ignores another golfer’s layout of the same card', async () => {
    const { golfer, roundId } = await startRound();
    await (await createTestMember(server)).applyMutation(saveHoleLayout, WATER_ON_FIRST_HOLE);

    expect((await generatePlan(golfer, roundId)).holes[0].layout.hazards).toEqual([]);
  });
});

describe('refusing a game plan', () => {
  it('needs a session', async () => {
    expect((await requestPlan(undefined, randomUUID())).statusCode).toBe(401);
  });

  it('hides another golfer’s round', async () => {
    const [{ roundId }, { golfer: otherGolfer }] = [await startRound(), await startRound()];

    expect((await requestPlan(otherGolfer, roundId)).statusCode).toBe(404);
  });

  it('needs an active membership', async () => {
    const { golfer, roundId } = await startRound();
    await expireMembership(server, golfer);

    expect((await requestPlan(golfer, roundId)).json().code).toBe('membershipRequired');
  });

  it('needs a bag', async () => {
    const { golfer, roundId } = await startRound({ hasBag: false });

    expect((await requestPlan(golfer, roundId)).json().code).toBe('bagRequired');
  });

  it('leaves an ended round alone', async () => {
    const { golfer, roundId } = await startRound();
    await golfer.applyMutation(finishRound, { roundId, status: 'abandoned' });

    expect((await requestPlan(golfer, roundId)).json().code).toBe('roundEnded');
  });
});

describe('storage', () => {
  it('deletes a game plan with its round', async () => {
    const { golfer, roundId } = await startRound();
    await requestPlan(golfer, roundId);

    await golfer.applyMutation(deleteRound, { roundId });

    expect(await golfer.listDocuments(gamePlanType)).toEqual([]);
  });

  it('returns a tournament as it was saved', async () => {
    const golfer = await createTestMember(server);
    const { savedOn, ...entry } = buildTournamentEntry({ features: ['wind'], dreadedHoles: [3, 7] });

    await golfer.applyMutation(saveTournament, { ...entry, savedOn });

    expect(await golfer.listDocuments(tournamentType)).toEqual([
      { ...entry, userId: golfer.userId, startedOn: savedOn },
    ]);
  });
});
