import { findConflictingLimitations, type Drill } from '@golf/domain/drills';
import { formatBodyAreas } from '@golf/domain/practice';
import { FAULTS } from '@golf/domain/skills';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { CategoryIcon, Row, Text } from '../../ui/index.ts';
import { useActiveLimitations } from '../limitations/use-active-limitations.ts';
import { DiagramThumbnail } from './diagram/diagram-thumbnail.tsx';
import { describeDrill } from './drill-row.tsx';
import { GalleryTile, MAX_TILE_TEXT_SCALE } from './gallery-tile.tsx';

interface DrillTileProps {
  drill: Drill;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function DrillTile({ drill, ...tileProps }: DrillTileProps): ReactNode {
  const conflicts = findConflictingLimitations(drill, useActiveLimitations());
  const [faultCode] = drill.faultCodes;
  return (
    <GalleryTile
      picture={<DiagramThumbnail diagram={drill.diagram} width="100%" borderRadius={0} />}
      title={drill.name}
      caption={describeDrill(drill)}
      {...tileProps}
    >
      {faultCode && (
        <Row gap={5}>
          <CategoryIcon category={drill.category} size={14} />
          <Text variant="micro" maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}>
            {FAULTS[faultCode].label}
          </Text>
        </Row>
      )}
      {conflicts.length > 0 && (
        <Text variant="micro" color="onWarning" maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}>
          Not with a sore {formatBodyAreas(conflicts)}
        </Text>
      )}
    </GalleryTile>
  );
}
