import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { JWT } from 'google-auth-library';
import { z } from 'zod';

import { parseConfigGroup } from '../config-group.ts';
import { createAppStoreVerifier } from './app-store-verifier.ts';
import { createGooglePlayVerifier } from './google-play-verifier.ts';
import type { PurchaseVerifier, PurchaseVerifiers } from './purchase-verifier.ts';

const APP_STORE_API_URLS = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};
const GOOGLE_PLAY_API_URL = 'https://androidpublisher.googleapis.com/';

const appStoreConfigSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string().min(1),
  APP_STORE_APP_APPLE_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string().min(1),
  APP_STORE_KEY_ID: z.string().min(1),
  APP_STORE_PRIVATE_KEY_FILE: z.string().min(1),
  APP_STORE_ROOT_CERTIFICATE_FILE: z.string().min(1),
  /** App Review and TestFlight purchase in the Sandbox, with the production build. */
  APP_STORE_ENVIRONMENTS: z.enum(['Production', 'Sandbox', 'Production,Sandbox']),
});

const googlePlayConfigSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string().min(1),
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: z.string().min(1),
  GOOGLE_PLAY_PUSH_AUDIENCE: z.string().min(1),
  GOOGLE_PLAY_PUSH_SERVICE_ACCOUNT_EMAIL: z.email(),
});

const serviceAccountSchema = z.object({ client_email: z.email(), private_key: z.string() });

export const storeConfigSchema = appStoreConfigSchema.extend(googlePlayConfigSchema.shape).partial();
type StoreConfig = z.infer<typeof storeConfigSchema>;

function configureAppStore(config: z.infer<typeof appStoreConfigSchema>): PurchaseVerifier {
  // Parsing the key makes a wrong file fail at start-up instead of at the first purchase.
  const privateKey = createPrivateKey(readFileSync(config.APP_STORE_PRIVATE_KEY_FILE));
  return createAppStoreVerifier({
    bundleId: config.APP_STORE_BUNDLE_ID,
    appAppleId: config.APP_STORE_APP_APPLE_ID,
    issuerId: config.APP_STORE_ISSUER_ID,
    keyId: config.APP_STORE_KEY_ID,
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    rootCertificates: [readFileSync(config.APP_STORE_ROOT_CERTIFICATE_FILE)],
    hasOnlineChecks: true,
    environments: (['Production', 'Sandbox'] as const)
      .filter((name) => config.APP_STORE_ENVIRONMENTS.includes(name))
      .map((name) => ({ name, apiUrl: APP_STORE_API_URLS[name] })),
  });
}

function configureGooglePlay(config: z.infer<typeof googlePlayConfigSchema>): PurchaseVerifier {
  const serviceAccount = serviceAccountSchema.parse(
    JSON.parse(readFileSync(config.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE, 'utf8')),
  );
  return createGooglePlayVerifier({
    packageName: config.GOOGLE_PLAY_PACKAGE_NAME,
    apiUrl: GOOGLE_PLAY_API_URL,
    authClient: new JWT({
      email: serviceAccount.client_email,
      key: serviceAccount.private_key,
      scopes: 'https://www.googleapis.com/auth/androidpublisher',
    }),
    pushAudience: config.GOOGLE_PLAY_PUSH_AUDIENCE,
    pushServiceAccountEmail: config.GOOGLE_PLAY_PUSH_SERVICE_ACCOUNT_EMAIL,
  });
}

/** Creates a verifier for each store that `config` has credentials for. */
export function createPurchaseVerifiers(config: StoreConfig): PurchaseVerifiers {
  const appStoreConfig = parseConfigGroup(appStoreConfigSchema, config);
  const googlePlayConfig = parseConfigGroup(googlePlayConfigSchema, config);
  return {
    appStore: appStoreConfig && configureAppStore(appStoreConfig),
    googlePlay: googlePlayConfig && configureGooglePlay(googlePlayConfig),
  };
}
