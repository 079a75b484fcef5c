import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ServicesContext, type Services } from './services/services.ts';

/** Starts the app with `services`. Every entry point, production or development, ends here. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('./app')} />
    </ServicesContext>
  ));
}
