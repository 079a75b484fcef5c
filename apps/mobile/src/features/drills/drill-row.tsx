import { DRILL_KIND_LABELS, type Drill } from '@golf/domain/drills';
import type { ReactNode } from 'react';

import { ListRow } from '../../ui/index.ts';
import { DiagramThumbnail } from './diagram/diagram-thumbnail.tsx';

export function describeDrill(drill: Drill, minutes = drill.minutes): string {
  return `${DRILL_KIND_LABELS[drill.kind]} · ${minutes}\u00A0min`;
}

interface DrillRowProps {
  drill: Drill;
  /** Defaults to the drill's kind and time. */
  subtitle?: string;
  trailing?: ReactNode;
  onPress?(): void;
}

export function DrillRow({ drill, subtitle = describeDrill(drill), ...rowProps }: DrillRowProps): ReactNode {
  return (
    <ListRow
      title={drill.name}
      subtitle={subtitle}
      leading={<DiagramThumbnail diagram={drill.diagram} />}
      {...rowProps}
    />
  );
}
