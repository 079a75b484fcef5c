import { z } from 'zod';

import type { Endpoint } from '../sync/index.ts';

/** Crockford's base 32, which omits I, L, O and U. */
export const FRIEND_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const FRIEND_CODE_LENGTH = 8;
export const FRIEND_LINK_PATH = '/add-friend';

const INVALID_CODE_MESSAGE = 'A friend code has 8 letters and digits.';

function normalizeFriendCode(text: string): string {
  return (/[?&]code=([\w-]+)/.exec(text)?.[1] ?? text)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\-–—]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Accepts a code in any case, with spaces or dashes, or a pasted message that contains the link. */
export const friendCodeSchema = z
  .string()
  .max(500, INVALID_CODE_MESSAGE)
  .transform(normalizeFriendCode)
  .pipe(
    z.string().regex(new RegExp(`^[${FRIEND_CODE_ALPHABET}]{${FRIEND_CODE_LENGTH}}$`), INVALID_CODE_MESSAGE),
  );

export function formatFriendCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

/** Returns the address of the web page on `serverUrl` that shows `code` and opens the app. */
export function createFriendLink(serverUrl: string, code: string): string {
  return `${serverUrl}${FRIEND_LINK_PATH}?code=${code}`;
}

/** Returns the caller's code. `shouldReplace` issues a new one, and the old one stops working. */
export const friendCodeEndpoint = {
  path: '/v1/friends/code',
  requestSchema: z.object({ shouldReplace: z.boolean() }),
  responseSchema: z.object({ code: z.string() }),
} satisfies Endpoint;

export const addFriendEndpoint = {
  path: '/v1/friends/add',
  requestSchema: z.object({ code: friendCodeSchema }),
  responseSchema: z.object({ name: z.string() }),
} satisfies Endpoint;
