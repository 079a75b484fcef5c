import { canOrganizeRound } from '@golf/domain/rounds';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Route from 'lucide-react-native/icons/route';
import Table2 from 'lucide-react-native/icons/table-2';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { Button, IconTile, ListCard, ListRow, Sheet, Text } from '../../ui/index.ts';
import { describeDeletion, useDeleteRound } from '../rounds/delete-round.ts';
import { RoundDateRow } from '../rounds/round-date-row.tsx';
import { FinishOptions } from './finish-options.tsx';
import { useLiveRound } from './live-round-context.ts';

const STEP_TITLES = { menu: 'This round', finish: 'Finish here?', delete: 'Delete this round?' };
export type MenuStep = keyof typeof STEP_TITLES;

const LINKS = [
  { path: 'scorecard', icon: Table2, title: 'Full scorecard' },
  { path: 'game-plan', icon: Route, title: 'Game Plan' },
  { path: 'group', icon: Users, title: 'Players and games' },
];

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
        <ListCard>
          {LINKS.map(({ path, icon, title }) => (
            <ListRow
              key={path}
              title={title}
              leading={<IconTile icon={icon} size={40} />}
              onPress={() => openLink(path)}
            />
          ))}
          {player.status !== 'finished' && (
            <ListRow
              title="Finish or leave"
              leading={<IconTile icon={Flag} size={40} />}
              onPress={() => onChangeStep('finish')}
            />
          )}
          {canOrganizeRound(blankRound, userId) && <RoundDateRow round={blankRound} player={player} />}
          <ListRow
            title="Delete round"
            leading={<IconTile icon={Trash} size={40} color="danger" backgroundColor="dangerSurface" />}
            onPress={() => onChangeStep('delete')}
          />
        </ListCard>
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
