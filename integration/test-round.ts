import { getItemAt, type Clock } from '@golf/domain/primitives';
import { createRound, roundType, setHoleScore } from '@golf/domain/rounds';
import { buildRoundArgs } from '@golf/domain/test/builders';
import type { Session } from '@golf/domain/api';
import type { RowStorage } from '@golf/mobile/src/services/storage.ts';
import type { OpenAccount } from '@golf/mobile/src/sync/open-account.ts';
import { createMemoryRowStorage } from '@golf/mobile/test/memory-storage.ts';
import { createTestMember, type TestAccount } from '@golf/server/test/test-account';
import type { TestServer } from '@golf/server/test/test-server';
import { noop } from 'es-toolkit';

import { openTestPhone } from './test-phone.ts';

/** The strokes are those of the first hole. A `phone` argument defaults to the one that started the round. */
interface TestRound {
  member: TestAccount;
  phone: OpenAccount;
  roundId: string;
  rowStorage: RowStorage;
  restartApp(session?: Session): OpenAccount;
  enterStrokes(strokes: number, phone?: OpenAccount): void;
  getShownStrokes(phone?: OpenAccount): number | null | undefined;
  getServerStrokes(): Promise<number | null | undefined>;
}

/** Starts a round on a new member's phone. Nothing has been synced yet. */
export async function startTestRound(
  server: TestServer,
  {
    rowStorage = createMemoryRowStorage(),
    clock = server.clock,
  }: { rowStorage?: RowStorage; clock?: Clock } = {},
): Promise<TestRound> {
  const member = await createTestMember(server);
  const accountStorage = { openRowStorage: () => rowStorage, deleteRowStorage: noop };
  const phone = openTestPhone({ url: server.url, clock }, member, accountStorage);
  const round = buildRoundArgs(member.userId);
  phone.store.enqueueMutation(createRound, round);
  return {
    member,
    phone,
    roundId: round.id,
    rowStorage,
    restartApp(session = member) {
      phone.syncClient.stop();
      return openTestPhone({ url: server.url, clock }, session, accountStorage);
    },
    enterStrokes: (strokes, { store } = phone) =>
      store.enqueueMutation(setHoleScore, {
        roundId: round.id,
        playerId: getItemAt(round.players, 0).id,
        playOrderIndex: 0,
        changes: { strokes },
      }),
    getShownStrokes: ({ store } = phone) => store.getDocument(roundType, round.id)?.scores[0]?.strokes,
    getServerStrokes: async () => (await member.listDocuments(roundType))[0]?.scores[0]?.strokes,
  };
}
