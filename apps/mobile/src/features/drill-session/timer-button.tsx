import {
  computeRemainingSeconds,
  INITIAL_TIMER,
  pauseTimer,
  resumeTimer,
  type DrillTimer,
} from '@golf/domain/practice';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../../services/services.ts';
import { createThemedStyles, Icon, RADIUS, Text, Touchable } from '../../ui/index.ts';
import { formatSeconds } from '../coaching-inputs/format-seconds.ts';

const TICK_INTERVAL_MS = 250;

const APPEARANCES = {
  paused: { icon: Play, action: 'Start timer', color: 'text' },
  running: { icon: Pause, action: 'Pause timer', color: 'primary' },
  expired: { icon: RotateCcw, action: 'Reset timer', color: 'onAccent' },
} as const;

function getTimerState(timer: DrillTimer, remainingSeconds: number): keyof typeof APPEARANCES {
  if (remainingSeconds === 0) return 'expired';
  return timer.resumedAtMs === null ? 'paused' : 'running';
}

interface TimerButtonProps {
  timer: DrillTimer;
  minutes: number;
  onChange(timer: DrillTimer): void;
}

export function TimerButton({ timer, minutes, onChange }: TimerButtonProps): ReactNode {
  const styles = useStyles();
  const { clock, haptics } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  const remainingSeconds = computeRemainingSeconds(timer, minutes, now);
  const state = getTimerState(timer, remainingSeconds);
  const { icon, action, color } = APPEARANCES[state];
  const timeText = formatSeconds(remainingSeconds);

  useEffect(() => {
    if (state !== 'running') return;
    const interval = setInterval(() => setNow(clock.getNow()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [state, clock]);

  useEffect(() => {
    if (state !== 'expired') return;
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility('Time is up');
  }, [state, haptics]);

  function toggleTimer(): void {
    if (state === 'expired') onChange(INITIAL_TIMER);
    else
      onChange(state === 'running' ? pauseTimer(timer, clock.getNow()) : resumeTimer(timer, clock.getNow()));
  }

  return (
    <Touchable
      aria-label={`${action}, ${timeText} left`}
      hasHaptic
      style={[styles.timer, styles[state]]}
      onPress={toggleTimer}
    >
      <Icon icon={icon} size={18} color={color} />
      <Text variant="heading" color={color} isTabular maxFontSizeMultiplier={1.2}>
        {timeText}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: 108,
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
  paused: { backgroundColor: colors.surfaceMuted },
  running: { backgroundColor: colors.tint },
  expired: { backgroundColor: colors.accent },
}));
