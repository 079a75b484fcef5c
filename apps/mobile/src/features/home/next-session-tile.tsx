import { sumMinutes } from '@golf/domain/practice';
import { toCalendarDate } from '@golf/domain/primitives';
import { PRACTICE_LOCATION_LABELS } from '@golf/domain/skills';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useNow } from '../../services/use-now.ts';
import { LocationPicture } from '../../ui/index.ts';
import { describePlanTiming } from '../practice/plan-labels.ts';
import { useOpenPlans } from '../practice/use-plans.ts';
import { useProfile } from '../profile/use-profile.ts';
import { HomeTile } from './home-tile.tsx';

export function NextSessionTile(): ReactNode {
  const [plan] = useOpenPlans();
  const { practiceLocation } = useProfile();
  const today = toCalendarDate(useNow());
  return (
    <HomeTile
      overline="Next session"
      title={plan?.title ?? 'Nothing planned'}
      caption={
        plan
          ? `${describePlanTiming(plan, today)}\n${sumMinutes(plan.items)} min · ${PRACTICE_LOCATION_LABELS[plan.location]}`
          : 'Build one for this week.'
      }
      picture={<LocationPicture location={plan?.location ?? practiceLocation} />}
      onPress={() => router.push(plan ? `/plans/${plan.id}` : '/planner')}
    />
  );
}
