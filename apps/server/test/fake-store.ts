import { sign, type KeyObject } from 'node:crypto';

import type { PurchaseVerifier } from '../src/membership/purchase-verifier.ts';

export type FakeSubscriptionState = 'active' | 'canceled' | 'grace' | 'onHold' | 'expired' | 'refunded';

/** A store's record of one subscription. A test changes its fields as the store would. */
export interface FakeSubscription {
  id: string;
  productId: string;
  accountToken: string | undefined;
  state: FakeSubscriptionState;
  /** The end of the paid period, or of the grace period in the `grace` state. */
  expiryMs: number;
  /** On Google Play, the subscription that a plan change superseded. */
  replacedId?: string;
}

/** A store's HTTP API on a loopback port, with the production verifier pointed at it. */
export interface FakeStore {
  verifier: PurchaseVerifier;
  /** Records `subscription` and returns the purchase token that a phone would receive. */
  addSubscription(subscription: FakeSubscription): string;
  /** Builds the request that announces the present state of `subscription`. */
  buildNotification(subscription: FakeSubscription): { body: object; headers: Record<string, string> };
  stop(): Promise<void>;
}

function encodeSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export function signJwt(header: object, claims: object, key: KeyObject): string {
  const content = `${encodeSegment(header)}.${encodeSegment(claims)}`;
  const signature = sign('sha256', Buffer.from(content), { key, dsaEncoding: 'ieee-p1363' });
  return `${content}.${signature.toString('base64url')}`;
}

/** Returns `jwt` with `changes` merged into its claims and its signature unchanged. */
export function alterJwt(jwt: string, changes: object): string {
  const [header, claims = '', signature] = jwt.split('.');
  return [
    header,
    encodeSegment({ ...JSON.parse(Buffer.from(claims, 'base64url').toString()), ...changes }),
    signature,
  ].join('.');
}
