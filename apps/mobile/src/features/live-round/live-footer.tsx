import { findUnpickedWolfGame } from '@golf/domain/formats';
import { getPlayerHoles, isHoleScored } from '@golf/domain/rounds';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSyncStatus } from '../../sync/hooks.ts';
import { Button, Icon, IconButton, Row, Text, useIsShortWindow, type ButtonProps } from '../../ui/index.ts';
import { WolfControls } from '../games/wolf-controls.tsx';
import { useRoundValue } from '../rounds/use-round.ts';
import { SyncNotice } from '../sync-status/sync-notice.tsx';
import { SCORING_CONTROL_SIZE } from './layout-metrics.ts';
import { useHoleScore, useLiveRound } from './live-round-context.ts';
import { useFinishRound } from './use-finish-round.ts';

/** Being offline is normal on a course, so it takes one line instead of a banner. */
function ConnectionStatus(): ReactNode {
  const isCompact = useIsShortWindow();
  if (useSyncStatus() !== 'offline') return <SyncNotice />;
  return (
    <Row gap={6} justify="center" style={isCompact ? styles.compactOfflineLine : styles.offlineLine}>
      <Icon icon={CloudOff} size={15} color="textMuted" />
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.1}>
        No signal. Scores are saved on this phone.
      </Text>
    </Row>
  );
}

function PickupButton({ playOrderIndex }: { playOrderIndex: number }): ReactNode {
  const [{ isPickedUp }, changeScore] = useHoleScore(useLiveRound().player.id, playOrderIndex);
  return (
    <Button
      variant="secondary"
      label={isPickedUp ? 'Undo' : 'Pick up'}
      accessibilityLabel={isPickedUp ? 'Undo pickup' : 'Pick up'}
      style={styles.secondaryButton}
      onPress={() => changeScore({ isPickedUp: !isPickedUp })}
    />
  );
}

interface LiveFooterProps {
  currentIndex: number;
  isGroupView: boolean;
  onSwitchView?(): void;
  onSelectHole(playOrderIndex: number): void;
  onFinishEarly(): void;
}

export function LiveFooter({
  currentIndex,
  isGroupView,
  onSwitchView,
  onSelectHole,
  onFinishEarly,
}: LiveFooterProps): ReactNode {
  const { blankRound, player, holes } = useLiveRound();
  const finishRound = useFinishRound(blankRound.id);
  const isCardComplete = useRoundValue(blankRound.id, (round) =>
    getPlayerHoles(round, player).every(({ score }) => isHoleScored(score)),
  );
  // The Wolf picks on the tee, so the pick is the primary action until it is made.
  const wolfGame = findUnpickedWolfGame(blankRound.games, player, currentIndex);

  function getPrimaryAction(): ButtonProps {
    if (player.status !== 'live')
      return { label: 'Done', onPress: () => router.dismissTo(`/rounds/${blankRound.id}/summary`) };
    if (isCardComplete) return { label: 'Finish round', onPress: () => finishRound('finished') };
    if (currentIndex === holes.length - 1) return { label: 'Finish round', onPress: onFinishEarly };
    return { label: 'Next hole', trailingIcon: ArrowRight, onPress: () => onSelectHole(currentIndex + 1) };
  }

  return (
    <>
      <ConnectionStatus />
      <Row gap={8}>
        {onSwitchView && isGroupView && (
          <Button
            variant="secondary"
            label="My stats"
            style={styles.secondaryButton}
            onPress={onSwitchView}
          />
        )}
        {onSwitchView && !isGroupView && (
          <IconButton
            variant="secondary"
            size={SCORING_CONTROL_SIZE}
            icon={Users}
            label="Score the group"
            onPress={onSwitchView}
          />
        )}
        {!isGroupView && <PickupButton playOrderIndex={currentIndex} />}
        {wolfGame ? (
          <WolfControls
            blankRound={blankRound}
            game={wolfGame}
            playOrderIndex={currentIndex}
            style={styles.primaryButton}
          />
        ) : (
          <Button {...getPrimaryAction()} style={styles.primaryButton} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // It fits in the padding below the page, so losing the signal moves no control.
  offlineLine: { position: 'absolute', top: -9, left: 0, right: 0 },
  compactOfflineLine: { marginTop: -8, marginBottom: -3 },
  secondaryButton: { paddingHorizontal: 18 },
  primaryButton: { flex: 1, paddingHorizontal: 10 },
});
