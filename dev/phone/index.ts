import { createFakeAuthClient } from '@golf/dev-fakes/fake-auth-client.ts';
import { createFakeMembershipClient } from '@golf/dev-fakes/fake-membership-client.ts';
import { createNativeServices } from '@golf/mobile/src/adapters/native-services.ts';
import { registerApp } from '@golf/mobile/src/register-app.tsx';

// `npm run dev` sets the address. The default serves a bundle made without it.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000';

registerApp({
  ...createNativeServices(serverUrl),
  authClient: createFakeAuthClient(serverUrl),
  membershipClient: createFakeMembershipClient(serverUrl),
});
