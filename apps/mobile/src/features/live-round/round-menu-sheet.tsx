import { canOrganizeRound } from '@golf/domain/rounds';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { Button, IconButton, ListCard, Row, Sheet, Text } from '../../ui/index.ts';
import { describeDeletion, useDeleteRound } from '../rounds/delete-round.ts';
import { RoundDateRow } from '../rounds/round-date-row.tsx';
import { ShortcutTiles } from '../rounds/shortcut-tiles.tsx';
import { FinishOptions } from './finish-options.tsx';
import { useLiveRound } from './live-round-context.ts';

const STEP_TITLES = { menu: 'This round', finish: 'Finish here?', delete: 'Delete this round?' };
export type MenuStep = keyof typeof STEP_TITLES;

const LINKS = [
  { path: 'scorecard', pictureName: 'scorecard', title: 'Scorecard' },
  { path: 'game-plan', pictureName: 'course', title: 'Game Plan' },
  { path: 'group', pictureName: 'friends', title: 'Players & games' },
] as const;

interface RoundMenuSheetProps {
  step: MenuStep;
  /** Null closes the sheet. */
  onChangeStep(step: MenuStep | null): void;
  onSelectHole(playOrderIndex: number): void;
}

export function RoundMenuSheet({ step, onChangeStep, onSelectHole }: RoundMenuSheetProps): ReactNode {
  const { blankRound, player } = useLiveRound();
  const { userId } = useAccount();
  const deleteRound = useDeleteRound(blankRound.id);
  const closeSheet = (): void => onChangeStep(null);

  function openLink(path: string): void {
    closeSheet();
    router.push(`/rounds/${blankRound.id}/${path}`);
  }

  return (
    <Sheet isOpen title={STEP_TITLES[step]} onClose={closeSheet}>
      {step === 'menu' && (
        <>
          <ShortcutTiles shortcuts={LINKS} onOpen={openLink} />
          {canOrganizeRound(blankRound, userId) && (
            <ListCard>
              <RoundDateRow round={blankRound} player={player} />
            </ListCard>
          )}
          <Row gap={8}>
            <IconButton
              variant="danger"
              size={56}
              icon={Trash}
              label="Delete round"
              onPress={() => onChangeStep('delete')}
            />
            {player.status === 'finished' ? (
              <Button variant="secondary" label="Back to the card" style={{ flex: 1 }} onPress={closeSheet} />
            ) : (
              <Button
                icon={Flag}
                label="Finish or leave"
                style={{ flex: 1 }}
                onPress={() => onChangeStep('finish')}
              />
            )}
          </Row>
        </>
      )}
      {step === 'finish' && <FinishOptions onSelectHole={onSelectHole} onClose={closeSheet} />}
      {step === 'delete' && (
        <>
          <Text color="textMuted">{describeDeletion(blankRound)}</Text>
          <Button variant="danger" label="Delete for good" onPress={deleteRound} />
          <Button variant="secondary" label="Cancel" onPress={closeSheet} />
        </>
      )}
    </Sheet>
  );
}
