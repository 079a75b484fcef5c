import { z } from 'zod';

import { createNativeServices } from './src/adapters/native-services.ts';
import { registerApp } from './src/register-app.tsx';

const serverUrl = z
  .url('EXPO_PUBLIC_SERVER_URL must be set to the server address at build time')
  .parse(process.env.EXPO_PUBLIC_SERVER_URL);

registerApp(createNativeServices(serverUrl.replace(/\/$/, '')));
