import { createHmac, timingSafeEqual } from 'node:crypto';

type SignedValues = readonly (string | number)[];

/** Returns the HMAC of `values`. The first value names the purpose, so a signature is valid for no other. */
export function createSignature(secretKey: string, values: SignedValues): string {
  return createHmac('sha256', secretKey).update(JSON.stringify(values)).digest('base64url');
}

export function isSignatureValid(secretKey: string, values: SignedValues, signature: string): boolean {
  const expected = Buffer.from(createSignature(secretKey, values));
  const received = Buffer.from(signature);
  return expected.length === received.length && timingSafeEqual(expected, received);
}
