import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import { friendCodeEndpoint } from '@golf/domain/friends';
import { downloadUrlEndpoint, uploadUrlEndpoint } from '@golf/domain/media';
import { createRound } from '@golf/domain/rounds';
import { buildRoundArgs } from '@golf/domain/test/builders';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { submitNewCard } from '../../test/course-submissions.ts';
import { recordRoutes } from '../../test/record-routes.ts';
import { SAMPLE_JPEG } from '../../test/sample-media.ts';
import { createTestMember, expireMembership } from '../../test/test-account.ts';
import { startTestServer } from '../../test/test-server.ts';
import { getUserVersion } from '../sync/change-log.ts';

const { server, registeredRoutes } = await recordRoutes(startTestServer);
afterAll(server.stop);

// Wherever a request names a record, it names one of this owner's.
const OWNER_NAME = 'Confidential';
const owner = await createTestMember(server, { displayName: OWNER_NAME });
const round = buildRoundArgs(owner.userId);
await owner.applyMutation(createRound, round);
const photo = { userId: owner.userId, mediaKey: randomUUID(), kind: 'photo', byteCount: SAMPLE_JPEG.length };
await server.mediaStore.saveFile(photo, Readable.from(SAMPLE_JPEG), photo);
const pathParameters = { ...photo, ...(await submitNewCard(owner, { photoKeys: [photo.mediaKey] })) };
const uploadUrl = (await server.callEndpoint(uploadUrlEndpoint, photo, owner)).json().path;
const downloadUrl = (await server.callEndpoint(downloadUrlEndpoint, photo, owner)).json().path;
const thirdMember = await createTestMember(server);
const friendCode = (
  await server.callEndpoint(friendCodeEndpoint, { shouldReplace: false }, thirdMember)
).json();
const deletion = {
  mutationId: randomUUID(),
  name: 'deleteRound',
  args: { roundId: round.id },
  occurredAt: round.startedAt,
};

/** The status codes for a signed-out caller, another member and a lapsed member. */
const PUBLIC = [200, 200, 200];
const SIGNED_IN = [401, 200, 200];
const MEMBERS = [401, 200, 403];
const STAFF = [303, 303, 303];
const MISSING_CSRF_TOKEN = [403, 403, 403];
/** No store is configured here. The membership tests cover the stores' signatures. */
const STORES = [503, 503, 503];

const ROUTE_GUARDS = {
  'GET /health': [PUBLIC],
  'GET /add-friend': [PUBLIC, { url: `/add-friend?code=${friendCode.code}` }],
  'GET /terms': [PUBLIC],
  'GET /privacy': [PUBLIC],
  'GET /delete-account': [PUBLIC],
  'POST /delete-account': [[400, 400, 400], { body: { email: owner.email, code: '000000' } }],
  'GET /admin': [STAFF],
  'GET /admin/assets/admin.css': [PUBLIC],
  'GET /admin/assets/display.ttf': [PUBLIC],
  'GET /admin/assets/strong.ttf': [PUBLIC],
  'GET /admin/assets/text.ttf': [PUBLIC],
  'GET /admin/cards/:cardId/:submissionId': [STAFF],
  'POST /admin/cards/:cardId/:submissionId': [STAFF, { body: { outcome: 'approved', notes: '' } }],
  'GET /admin/cards/:cardId/:submissionId/photos/:mediaKey': [STAFF],
  'GET /admin/sign-in': [PUBLIC],
  'POST /admin/sign-in': [MISSING_CSRF_TOKEN],
  'POST /admin/sign-out': [MISSING_CSRF_TOKEN],
  'POST /v1/account/delete': [SIGNED_IN],
  'POST /v1/account/deletion-status': [PUBLIC, { body: { userId: owner.userId } }],
  'POST /v1/account/export': [SIGNED_IN, { body: { format: 'json' } }],
  'POST /v1/auth/request-code': [PUBLIC, { body: { email: thirdMember.email } }],
  'POST /v1/auth/sign-out': [SIGNED_IN],
  'POST /v1/auth/verify-code': [[400, 400, 400], { body: { email: owner.email, code: '000000' } }],
  'POST /v1/auth/whoami': [SIGNED_IN],
  'POST /v1/coach/ask': [MEMBERS, { body: { messageId: randomUUID(), text: 'What should I work on?' } }],
  'POST /v1/coach/clear-chat': [SIGNED_IN],
  'POST /v1/coach/providers': [SIGNED_IN],
  'POST /v1/coach/transcribe': [[401, 404, 403], { body: photo }],
  'POST /v1/courses/search': [MEMBERS, { body: { query: 'pine', position: null } }],
  'POST /v1/friends/add': [MEMBERS, { body: friendCode }],
  'POST /v1/friends/code': [SIGNED_IN, { body: { shouldReplace: false } }],
  'POST /v1/game-plans/generate': [
    [401, 404, 403],
    { body: { roundId: round.id, riskLevel: 'safe', teeTime: round.startedAt } },
  ],
  'POST /v1/media/delete': [SIGNED_IN, { body: photo }],
  // The signature is this route's only credential, so the request carries one for another account.
  'GET /v1/media/download': [[403, 403, 403], { url: downloadUrl.replace(owner.userId, thirdMember.userId) }],
  'POST /v1/media/download-url': [[401, 404, 404], { body: photo }],
  'PUT /v1/media/upload': [[401, 403, 403], { url: uploadUrl, body: SAMPLE_JPEG }],
  'POST /v1/media/upload-url': [MEMBERS, { body: photo }],
  'POST /v1/membership/app-store-notifications': [STORES],
  'POST /v1/membership/check-entitlements': [SIGNED_IN],
  'POST /v1/membership/google-play-notifications': [STORES],
  'POST /v1/membership/verify-purchase': [
    [401, 503, 503],
    { body: { storeName: 'appStore', purchaseToken: 'a' } },
  ],
  'POST /v1/push/register-token': [SIGNED_IN, { body: { pushToken: 'ExpoPushToken[a]' } }],
  'POST /v1/reminders/replace': [SIGNED_IN, { body: { reminders: [] } }],
  'POST /v1/sync/pull': [SIGNED_IN, { body: { cursor: 0, syncEpoch: null } }],
  'POST /v1/sync/push': [SIGNED_IN, { body: { mutations: [deletion] } }],
  // It answers only an upgrade. limits.test.ts covers the socket's greeting.
  'GET /v1/sync/socket': [[404, 404, 404]],
};

it('lists every route', () => {
  expect(Object.keys(ROUTE_GUARDS).sort()).toEqual(registeredRoutes.sort());
});

describe.each([
  ['a signed-out caller', 0, async () => null],
  ['another member', 1, () => createTestMember(server)],
  [
    'a lapsed member',
    2,
    async () => {
      const member = await createTestMember(server);
      await expireMembership(server, member);
      return member;
    },
  ],
])('%s', (_description, columnIndex, createCaller) => {
  let headers;
  beforeEach(async () => {
    const caller = await createCaller();
    headers = caller ? { authorization: `Bearer ${caller.token}` } : {};
  });

  async function readOwnerState() {
    return [await getUserVersion(server.database, owner.userId), server.mediaStore.hasFile(photo)];
  }

  it.each(Object.entries(ROUTE_GUARDS))(
    'reaches nothing of the owner through %s',
    async (route, [statusCodes, request]) => {
      const [method, pattern] = route.split(' ');
      const url = pattern.replace(/:(\w+)/g, (_match, name) => pathParameters[name]);
      const ownerState = await readOwnerState();

      const response = await server.app.inject({ method, url, headers, body: {}, ...request });

      expect(response.statusCode).toBe(statusCodes[columnIndex]);
      expect(response.body).not.toContain(OWNER_NAME);
      expect(await readOwnerState()).toEqual(ownerState);
    },
  );
});
