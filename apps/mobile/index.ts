import { z } from 'zod';

import { createNativeServices } from './src/adapters/native-services.ts';
import { registerApp } from './src/register-app.tsx';

// Release builds refuse cleartext HTTP, which would otherwise look like a lost signal.
const serverUrl = z
  .url({ protocol: /^https$/, error: 'EXPO_PUBLIC_SERVER_URL must be an HTTPS URL at build time' })
  .parse(process.env.EXPO_PUBLIC_SERVER_URL);

registerApp(createNativeServices(serverUrl.replace(/\/$/, '')));
