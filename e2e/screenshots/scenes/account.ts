import { membershipType, type Membership } from '@golf/domain/membership';
import { DAY_MS } from '@golf/domain/primitives';
import { createTestMember, expireMembership } from '@golf/server/test/test-account';

import { openApp, tapButton } from '../../support/device.ts';
import { createNonMember } from '../../support/membership.ts';
import type { SceneContext, Scenes } from '../scene.ts';

const PRICES_URL = /health\?prices/;

async function openAsNonMember({ page, server }: SceneContext, path: string): Promise<void> {
  await openApp(page, await createNonMember(server), path);
}

async function openAsMember({ page, server }: SceneContext, path: string): Promise<void> {
  await openApp(
    page,
    await createTestMember(server, { displayName: 'Alex Morgan' }, 'alex@example.com'),
    path,
  );
}

async function openAsLapsedMember({ page, server }: SceneContext, path: string): Promise<void> {
  const member = await createTestMember(server);
  await expireMembership(server, member);
  await openApp(page, member, path);
}

export const scenes: Scenes = {
  'paywall--offer': (context) => openAsNonMember(context, '/paywall'),
  'paywall--lapsed': (context) => openAsLapsedMember(context, '/paywall'),
  'paywall--success': (context) => openAsMember(context, '/paywall'),
  async 'paywall--loading'(context) {
    await context.page.route(PRICES_URL, () => undefined);
    await openAsNonMember(context, '/paywall');
  },
  async 'paywall--offline'(context) {
    await context.page.route(PRICES_URL, (route) => route.abort());
    await openAsNonMember(context, '/paywall');
  },
  async 'paywall--nothing-to-restore'(context) {
    await openAsNonMember(context, '/paywall');
    await tapButton(context.page, 'Restore purchases');
  },
  async 'paywall--failed'(context) {
    await context.page.route('**/dev/purchase', (route) => route.abort());
    await openAsNonMember(context, '/paywall');
    await tapButton(context.page, /^Join for/);
  },
  async 'paywall--unverified'(context) {
    const { page } = context;
    await openAsMember(context, '/');
    await page.getByRole('tab', { name: 'Home' }).waitFor();
    await page.route('**/v1/**', (route) => route.abort());
    await page.reload();
    await page.getByText(/^No signal/).waitFor();
    await page.clock.setSystemTime(Date.now() + 4 * DAY_MS);
    await page.goto('/paywall');
  },
  async 'error-boundary--screen'(context) {
    // The Paywall formats a price with this method.
    await context.page.addInitScript('Number.prototype.toLocaleString = undefined');
    await openAsNonMember(context, '/');
    await tapButton(context.page, 'See membership');
  },
  'membership--lapse-notice': (context) => openAsLapsedMember(context, '/'),
  'limited-home--default': (context) => openAsNonMember(context, '/'),
  'membership--active': (context) => openAsMember(context, '/settings/membership'),
  'membership--lapsed': (context) => openAsLapsedMember(context, '/settings/membership'),
  async 'membership--billing-issue'({ page, server }) {
    const member = await createTestMember(server);
    await server.documentStore.runTransaction((transaction) =>
      transaction.updateDocument(
        membershipType,
        member.userId,
        (membership): Membership | null => membership && { ...membership, renewalStatus: 'billingIssue' },
      ),
    );
    await openApp(page, member, '/settings/membership');
  },
  'settings--top': (context) => openAsMember(context, '/settings'),
  async 'settings--bottom'(context) {
    await openAsMember(context, '/settings');
    await context.page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  },
  async 'settings--sign-out-unsynced'(context) {
    await context.page.route('**/v1/sync/push', (route) => route.abort());
    await openAsMember(context, '/settings');
    await context.page.getByRole('radio', { name: 'Meters, °C' }).click();
    await tapButton(context.page, 'Sign out');
  },
  'settings--profile': (context) => openAsMember(context, '/settings/profile'),
  'settings--coaching-style': (context) => openAsMember(context, '/settings/coach'),
  'settings--practice-defaults': (context) => openAsMember(context, '/settings/practice'),
  'settings--export': (context) => openAsMember(context, '/settings/export'),
  'settings--credits': (context) => openAsMember(context, '/settings/credits'),
  'delete-account--explanation': (context) => openAsMember(context, '/settings/delete-account'),
  async 'delete-account--confirmation'(context) {
    await openAsMember(context, '/settings/delete-account');
    await tapButton(context.page, 'Delete my account');
  },
};
