import type { ReviewState } from '@golf/domain/courses';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactNode } from 'react';

import { Badge } from '../../ui/index.ts';

const BADGES: Record<ReviewState, ComponentProps<typeof Badge>> = {
  draft: { label: 'Draft', icon: PencilLine, tone: 'neutral' },
  pending: { label: 'In review', icon: Clock, tone: 'neutral' },
  approved: { label: 'Approved', icon: BadgeCheck, tone: 'positive' },
  needsChanges: { label: 'Needs changes', icon: TriangleAlert, tone: 'warning' },
};

export function ReviewBadge({ reviewState }: { reviewState: ReviewState }): ReactNode {
  return <Badge {...BADGES[reviewState]} />;
}
