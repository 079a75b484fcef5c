import { canOrganizeRound } from '@golf/domain/rounds';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { ConfirmSheet, IconTile, ListCard, ListRow, SectionHeader } from '../../ui/index.ts';
import { describeDeletion, useDeleteRound } from '../rounds/delete-round.ts';
import { RoundDateRow } from '../rounds/round-date-row.tsx';
import type { OwnRound } from '../rounds/use-round.ts';
import { TotalSheet } from './total-sheet.tsx';

export function SummaryActions({ round, player }: OwnRound): ReactNode {
  const { userId } = useAccount();
  const deleteRound = useDeleteRound(round.id);
  const [openSheet, setOpenSheet] = useState<'total' | 'delete' | null>(null);
  const isTotalOnly = player.totalStrokes !== null;
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <SectionHeader title="Something not right?" />
      <ListCard>
        <ListRow
          title={isTotalOnly ? 'Correct the score' : 'Correct a handicap'}
          leading={<IconTile icon={Pencil} size={40} />}
          onPress={() => (isTotalOnly ? setOpenSheet('total') : router.push(`/rounds/${round.id}/group`))}
        />
        {canOrganizeRound(round, userId) && <RoundDateRow round={round} player={player} />}
        <ListRow
          title="Delete round"
          leading={<IconTile icon={Trash} size={40} color="danger" backgroundColor="dangerSurface" />}
          onPress={() => setOpenSheet('delete')}
        />
      </ListCard>
      {openSheet === 'total' && player.totalStrokes !== null && (
        <TotalSheet round={round} savedTotal={player.totalStrokes} onClose={closeSheet} />
      )}
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        title="Delete this round?"
        message={describeDeletion(round)}
        confirmLabel="Delete for good"
        onConfirm={deleteRound}
        onClose={closeSheet}
      />
    </>
  );
}
