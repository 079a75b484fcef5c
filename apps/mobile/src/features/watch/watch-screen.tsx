import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '../../services/services.ts';
import type { WatchBridge, WatchStatus } from '../../services/watch-bridge.ts';
import {
  Card,
  Column,
  createThemedStyles,
  Icon,
  NotFoundScreen,
  RADIUS,
  Row,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
} from '../../ui/index.ts';
import { useWatchStatus, WATCH_STATUS_LABELS } from './use-watch-status.ts';
import {
  CrownPicture,
  OutOfRangePicture,
  ReturnToClockPicture,
  ScoringWatch,
  StartRoundPicture,
} from './watch-pictures.tsx';

const SETUP_STEPS = ['Pair', 'Install', 'Open'];

const SETUP_BY_STATUS: Record<WatchStatus, { completedStepCount: number; advice: string }> = {
  notPaired: {
    completedStepCount: 0,
    advice: 'Pair an Apple Watch in the Watch app, and your phone can stay in the bag.',
  },
  notInstalled: {
    completedStepCount: 1,
    advice: 'Open the Watch app on this phone, find Golf Improvement and tap Install.',
  },
  installed: {
    completedStepCount: 2,
    advice: 'Open Golf Improvement on your watch when you reach the first tee.',
  },
  connected: { completedStepCount: 3, advice: 'Scores go from your wrist to your card.' },
};

const TIPS = [
  {
    picture: <StartRoundPicture />,
    title: 'Start on the phone',
    text: 'Your watch gets each hole’s par, distance and strategy.',
  },
  {
    picture: <CrownPicture />,
    title: 'One tap for par',
    text: 'Tap the number, then adjust it with the Digital Crown.',
  },
  {
    picture: <OutOfRangePicture />,
    title: 'Out of range is fine',
    text: 'Your watch keeps each score until this phone has saved it.',
  },
  {
    picture: <ReturnToClockPicture />,
    title: 'Stay on the card',
    text: 'On the watch: Settings, General, Return to Clock, After 1 hour.',
  },
];

function SetupProgress({ completedStepCount }: { completedStepCount: number }): ReactNode {
  const styles = useStyles();
  return (
    <Row
      accessible
      role="img"
      aria-label={`${completedStepCount} of ${SETUP_STEPS.length} setup steps done`}
      gap={6}
      style={styles.steps}
    >
      {SETUP_STEPS.map((label, index) => {
        const isCompleted = index < completedStepCount;
        return (
          <Column key={label} flex={1} gap={6}>
            <View style={[styles.stepBar, isCompleted && styles.completedStepBar]} />
            <Row gap={4} justify="center">
              {isCompleted && <Icon icon={Check} size={14} color="accent" />}
              <Text variant="captionStrong" color={isCompleted ? 'accent' : 'onHeroMuted'}>
                {label}
              </Text>
            </Row>
          </Column>
        );
      })}
    </Row>
  );
}

function StatusHero({ watchBridge }: { watchBridge: WatchBridge }): ReactNode {
  const status = useWatchStatus(watchBridge);
  const setup = status && SETUP_BY_STATUS[status];
  return (
    <Card variant="hero" gap={14} style={{ alignItems: 'center' }}>
      <ScoringWatch />
      <Column gap={4} aria-live="polite">
        <Text role="heading" variant="title" color="onHero" align="center">
          {status ? WATCH_STATUS_LABELS[status] : 'Checking…'}
        </Text>
        {setup && (
          <Text color="onHeroMuted" align="center">
            {setup.advice}
          </Text>
        )}
      </Column>
      {setup && <SetupProgress completedStepCount={setup.completedStepCount} />}
    </Card>
  );
}

export function WatchScreen(): ReactNode {
  const styles = useStyles();
  const { watchBridge } = useServices();
  if (!watchBridge) return <NotFoundScreen />;
  return (
    <Screen header={<ScreenHeader title="Apple Watch" />}>
      <StatusHero watchBridge={watchBridge} />
      <SectionHeader title="On the course" />
      <Row canWrap align="stretch">
        {TIPS.map(({ picture, title, text }) => (
          <Card key={title} gap={0} style={styles.tip}>
            {picture}
            <Column gap={2} style={styles.tipText}>
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="caption" color="textMuted">
                {text}
              </Text>
            </Column>
          </Card>
        ))}
      </Row>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  steps: { alignSelf: 'stretch' },
  stepBar: { height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.heroControl },
  completedStepBar: { backgroundColor: colors.accent },
  tip: { flexGrow: 1, flexShrink: 1, flexBasis: '40%', padding: 0 },
  tipText: { padding: 12 },
}));
