import { canOrganizeRound, type Round } from '@golf/domain/rounds';
import type { ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { NotFoundScreen, Notice, Screen, ScreenHeader } from '../../ui/index.ts';
import { useRouteRound } from '../rounds/use-round.ts';
import { SyncNotice } from '../sync-status/sync-notice.tsx';
import { GroupEditor } from './group-editor.tsx';
import { useLiveEditor } from './round-editor.ts';

function LiveGroup({ round }: { round: Round }): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Players and games" subtitle={round.course.name} />}>
      <SyncNotice />
      {!canOrganizeRound(round, useAccount().userId) && (
        <Notice message="Only the organizer can add or change players and games." />
      )}
      <GroupEditor {...useLiveEditor(round)} />
    </Screen>
  );
}

export function GroupScreen(): ReactNode {
  const ownRound = useRouteRound();
  return ownRound ? <LiveGroup round={ownRound.round} /> : <NotFoundScreen />;
}
