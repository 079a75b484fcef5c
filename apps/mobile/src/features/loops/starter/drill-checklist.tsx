import { findConflictingLimitations } from '@golf/domain/drills';
import { listMilestoneDrills, type MilestoneProgress } from '@golf/domain/loops';
import { formatBodyAreas } from '@golf/domain/practice';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListCard, ListRow, SectionHeader, SelectionMark } from '../../../ui/index.ts';
import { useActiveLimitations } from '../../limitations/use-active-limitations.ts';

/** The drills that complete `milestone`, each with its state. */
export function DrillChecklist({ milestone, loggedDrillIds }: MilestoneProgress): ReactNode {
  const limitations = useActiveLimitations();
  return (
    <>
      <SectionHeader title="To finish this milestone" />
      <ListCard>
        {listMilestoneDrills(milestone)
          .filter(({ id }) => milestone.drillIds.includes(id))
          .map((drill) => {
            const isLogged = loggedDrillIds.includes(drill.id);
            const conflicts = findConflictingLimitations(drill, limitations);
            const hint =
              conflicts.length > 0
                ? `On hold for your ${formatBodyAreas(conflicts)}`
                : 'Try it once. Any score counts.';
            return (
              <ListRow
                key={drill.id}
                title={drill.name}
                subtitle={isLogged ? 'Done' : hint}
                leading={<SelectionMark isSelected={isLogged} />}
                onPress={() => router.push(`/drills/${drill.id}`)}
              />
            );
          })}
      </ListCard>
    </>
  );
}
