import type { Handedness } from '@golf/domain/profile';
import type { ReactNode } from 'react';

import { Card, Column, Text } from '../../ui/index.ts';
import { TeeShotLandscape } from './golfer-pictures.tsx';

interface PlayerCardProps {
  overline: string;
  name: string;
  handedness: Handedness;
}

/** The golfer's name above a picture of them on the tee. */
export function PlayerCard({ overline, name, handedness }: PlayerCardProps): ReactNode {
  return (
    <Card variant="hero" gap={0} style={{ padding: 0 }}>
      <Column gap={4} style={{ paddingHorizontal: 18, paddingTop: 18 }}>
        <Text variant="overline" color="accent">
          {overline}
        </Text>
        <Text variant="largeTitle" color="onHero" numberOfLines={1} maxFontSizeMultiplier={1}>
          {name.trim() || 'Golfer'}
        </Text>
      </Column>
      <TeeShotLandscape handedness={handedness} />
    </Card>
  );
}
