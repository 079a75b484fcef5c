import { toCalendarDate } from '@golf/domain/primitives';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useNow } from '../../services/use-now.ts';
import { LocationPicture } from '../../ui/index.ts';
import { describePlanSetting, describePlanTiming } from '../practice/plan-labels.ts';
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
        plan ? `${describePlanTiming(plan, today)}\n${describePlanSetting(plan)}` : 'Build one for this week.'
      }
      picture={<LocationPicture location={plan?.location ?? practiceLocation} />}
      onPress={() => router.push(plan ? `/plans/${plan.id}` : '/planner')}
    />
  );
}
