import { DRILL_KIND_LABELS, type Drill } from '@golf/domain/drills';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';

import { CategoryTile, IconTile, ListRow } from '../../ui/index.ts';

export function DrillTile({ drill }: { drill: Drill }): ReactNode {
  return drill.kind === 'recovery' ? (
    <IconTile icon={HeartPulse} />
  ) : (
    <CategoryTile category={drill.category} />
  );
}

interface DrillRowProps {
  drill: Drill;
  /** Defaults to the drill's kind and time. */
  subtitle?: string;
  /** Defaults to the category's tile. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
}

export function DrillRow({
  drill,
  subtitle = `${DRILL_KIND_LABELS[drill.kind]} · ${drill.minutes} min`,
  ...rowProps
}: DrillRowProps): ReactNode {
  return (
    <ListRow title={drill.name} subtitle={subtitle} leading={<DrillTile drill={drill} />} {...rowProps} />
  );
}
