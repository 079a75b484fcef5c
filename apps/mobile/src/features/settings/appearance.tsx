import { createContext, use, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Appearance } from '../../services/appearance-storage.ts';
import { useServices } from '../../services/services.ts';
import { ColorSchemeContext } from '../../ui/index.ts';

interface AppearanceControls {
  appearance: Appearance;
  changeAppearance(appearance: Appearance): void;
}

const AppearanceContext = createContext<AppearanceControls | null>(null);

export function useAppearance(): AppearanceControls {
  const controls = use(AppearanceContext);
  if (!controls) throw new Error('useAppearance requires an AppearanceProvider ancestor');
  return controls;
}

/** Provides the color scheme: the golfer's choice, or else the phone's. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { appearanceStorage } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [appearance, setAppearance] = useState(appearanceStorage.readAppearance);
  const controls = useMemo<AppearanceControls>(
    () => ({
      appearance,
      changeAppearance(nextAppearance) {
        appearanceStorage.writeAppearance(nextAppearance);
        setAppearance(nextAppearance);
      },
    }),
    [appearance, appearanceStorage],
  );
  return (
    <AppearanceContext value={controls}>
      <ColorSchemeContext value={appearance === 'auto' ? systemScheme : appearance}>
        {children}
      </ColorSchemeContext>
    </AppearanceContext>
  );
}
