import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { addFriendEndpoint, formatFriendCode, FRIEND_CODE_ALPHABET } from './friend-code.ts';

function parseCode(code) {
  return addFriendEndpoint.requestSchema.parse({ code }).code;
}

it.each([' k7m1 q0x4 ', 'K7Ml–QOX4', 'Add me: https://golf.example/add-friend?code=K7M1Q0X4. See you!'])(
  'reads %j',
  (text) => {
    expect(parseCode(text)).toBe('K7M1Q0X4');
  },
);

it.each(['', 'K7M1', 'sam@example.com', 'K'.repeat(501)])('refuses text that is not a code (%#)', (text) => {
  expect(() => parseCode(text)).toThrow('A friend code has 8 letters and digits.');
});

it('reads every code as it is displayed', async () => {
  const codeArbitrary = fc.string({
    unit: fc.constantFrom(...FRIEND_CODE_ALPHABET),
    minLength: 8,
    maxLength: 8,
  });

  await fc.assert(
    fc.property(codeArbitrary, (code) => {
      expect(parseCode(formatFriendCode(code).toLowerCase())).toBe(code);
    }),
  );
});
