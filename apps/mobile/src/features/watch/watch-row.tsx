import { router } from 'expo-router';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import type { WatchBridge } from '../../services/watch-bridge.ts';
import { IconTile, ListRow } from '../../ui/index.ts';
import { useWatchStatus, WATCH_STATUS_LABELS } from './use-watch-status.ts';

export function WatchRow({
  watchBridge,
  tileSize,
}: {
  watchBridge: WatchBridge;
  tileSize: number;
}): ReactNode {
  const status = useWatchStatus(watchBridge);
  return (
    <ListRow
      leading={<IconTile icon={Watch} size={tileSize} />}
      title="Apple Watch"
      subtitle={status ? WATCH_STATUS_LABELS[status] : 'Checking…'}
      onPress={() => router.push('/settings/watch')}
    />
  );
}
