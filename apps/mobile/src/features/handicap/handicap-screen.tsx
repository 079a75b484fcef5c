import type { ReactNode } from 'react';

import { Screen, ScreenHeader } from '../../ui/index.ts';
import { HandicapSection } from './handicap-section.tsx';

export function HandicapScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Handicap" />}>
      <HandicapSection />
    </Screen>
  );
}
