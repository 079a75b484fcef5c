import Flag from 'lucide-react-native/icons/flag';
import Pointer from 'lucide-react-native/icons/pointer';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import type { WatchBridge, WatchStatus } from '../../services/watch-bridge.ts';
import {
  Card,
  Column,
  IconTile,
  ListCard,
  ListRow,
  NotFoundScreen,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
} from '../../ui/index.ts';
import { useWatchStatus, WATCH_STATUS_LABELS } from './use-watch-status.ts';
import { WatchIllustration } from './watch-illustration.tsx';

const STATUS_ADVICE: Record<WatchStatus, string> = {
  notPaired: 'Pair an Apple Watch in the Watch app, and your phone can stay in the bag.',
  notInstalled: 'Open the Watch app on this phone, find Golf Improvement and tap Install.',
  installed: 'Open Golf Improvement on your watch when you reach the first tee.',
  connected: 'Scores go from your wrist to your card.',
};

const TIPS = [
  {
    icon: Flag,
    title: 'Start the round here',
    subtitle: 'Your watch gets every hole, with its par, distance and strategy.',
  },
  {
    icon: Pointer,
    title: 'One tap for par',
    subtitle: 'Tap the number, then adjust it with the Digital Crown or the buttons.',
  },
  {
    icon: ShieldCheck,
    title: 'Out of range is fine',
    subtitle: 'Your watch keeps each score until this phone has saved it.',
  },
  {
    icon: Watch,
    title: 'Stay on the scorecard',
    subtitle: 'On the watch, open Settings, General, Return to Clock and choose After 1 hour.',
  },
];

function StatusHero({ watchBridge }: { watchBridge: WatchBridge }): ReactNode {
  const status = useWatchStatus(watchBridge);
  return (
    <Card variant="hero" gap={16} style={{ alignItems: 'center' }}>
      <WatchIllustration />
      <Column gap={4} aria-live="polite">
        <Text role="heading" variant="title" color="onHero" align="center">
          {status ? WATCH_STATUS_LABELS[status] : 'Checking…'}
        </Text>
        {status && (
          <Text color="onHeroMuted" align="center">
            {STATUS_ADVICE[status]}
          </Text>
        )}
      </Column>
    </Card>
  );
}

export function WatchScreen(): ReactNode {
  const { watchBridge } = useServices();
  if (!watchBridge) return <NotFoundScreen />;
  return (
    <Screen header={<ScreenHeader title="Apple Watch" />}>
      <StatusHero watchBridge={watchBridge} />
      <SectionHeader title="On the course" />
      <ListCard>
        {TIPS.map(({ icon, ...textProps }) => (
          <ListRow key={textProps.title} {...textProps} leading={<IconTile icon={icon} size={38} />} />
        ))}
      </ListCard>
    </Screen>
  );
}
