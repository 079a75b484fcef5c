import { deleteLimitation, saveLimitation } from '@golf/domain/profile';
import { createRound, setHoleScore } from '@golf/domain/rounds';
import { buildRoundArgs } from '@golf/domain/test/builders';
import { buildLimitation } from '@golf/domain/test/practice-builders';
import { afterAll, expect, it } from 'vitest';

import { createTestMember } from '../../test/test-account.ts';
import { startTestServer } from '../../test/test-server.ts';
import { MAX_RECORD_COUNT } from './record-limit.ts';

const server = await startTestServer();
afterAll(server.stop);

/** Fills the change log of `userId`. Negative versions cannot collide with those of real changes. */
async function fillAccount({ userId }) {
  await server.database.$client.query(
    `insert into document_changes (user_id, entity_type, entity_id, is_removed, version)
     select $1, 'drillLog', gen_random_uuid(), false, -number
     from generate_series(1, $2 - (select count(*) from document_changes where user_id = $1)) as number`,
    [userId, MAX_RECORD_COUNT],
  );
}

const fullMember = await createTestMember(server);
const round = buildRoundArgs(fullMember.userId);
const limitation = buildLimitation();
await fullMember.applyMutation(createRound, round);
await fullMember.applyMutation(saveLimitation, limitation);
await fillAccount(fullMember);

it('rejects a new record with the limit in its message', async () => {
  expect(await fullMember.pushMutation(saveLimitation, buildLimitation())).toMatchObject({
    status: 'rejected',
    message: 'Your account is full at 100,000 records. Delete some old rounds or plans, then retry.',
  });
});

it('still scores a started round', async () => {
  const args = {
    roundId: round.id,
    playerId: round.players[0].id,
    playOrderIndex: 0,
    changes: { strokes: 5 },
  };

  expect((await fullMember.pushMutation(setHoleScore, args)).status).toBe('applied');
});

it('accepts a new record after a deletion', async () => {
  await fullMember.applyMutation(deleteLimitation, limitation);

  expect((await fullMember.pushMutation(saveLimitation, buildLimitation())).status).toBe('applied');
});

it('does not limit another account', async () => {
  const otherMember = await createTestMember(server);

  expect((await otherMember.pushMutation(saveLimitation, buildLimitation())).status).toBe('applied');
});
