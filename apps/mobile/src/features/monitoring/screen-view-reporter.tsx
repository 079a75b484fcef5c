import { screenNameSchema } from '@golf/domain/analytics';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../../services/services.ts';

/** Reports each visit to an allowlisted section. It is a component, so that navigation renders nothing else. */
export function ScreenViewReporter(): null {
  const { analytics } = useServices();
  const screenName = screenNameSchema.safeParse(usePathname().split('/')[1] || 'home').data;
  useEffect(() => {
    if (screenName) analytics.captureEvent('screen_viewed', { screenName });
  }, [analytics, screenName]);
  return null;
}
