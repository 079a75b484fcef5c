import { isAnalyzed, type SwingAnalysis } from '@golf/domain/swings';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useUpload } from '../../sync/upload-hooks.tsx';
import { Badge, Card, IconTile, ListRow } from '../../ui/index.ts';
import { formatPastDate } from '../progress/format-past-date.ts';
import { KeyFrame } from './player/key-frame.tsx';
import { formatSwingSetup, getResultTitle } from './swing-texts.ts';
import { useIsClipMissing } from './use-swings.ts';

const THUMBNAIL_SIZE = 64;
const STATUS_TITLES = {
  uploading: 'Uploading',
  offline: 'Needs connection',
  analyzing: 'Analyzing',
  failed: 'Couldn’t be analyzed',
  done: 'Analyzed',
};

function SwingThumbnail({ swing, hasFailed }: { swing: SwingAnalysis; hasFailed: boolean }): ReactNode {
  if (hasFailed)
    return (
      <IconTile icon={CircleAlert} size={THUMBNAIL_SIZE} color="danger" backgroundColor="dangerSurface" />
    );
  if (!isAnalyzed(swing)) return <IconTile icon={Hourglass} size={THUMBNAIL_SIZE} />;
  return (
    <View style={{ width: THUMBNAIL_SIZE }}>
      <KeyFrame swing={swing} event="top" />
    </View>
  );
}

export function SwingRow({
  swing,
  now,
  onPress,
}: {
  swing: SwingAnalysis;
  now: Date;
  onPress(): void;
}): ReactNode {
  const upload = useUpload(swing.videoKey);
  const status = useIsClipMissing(swing) ? 'failed' : (upload?.status ?? swing.status);
  const otherFaultCount = (swing.result?.faults.length ?? 0) - 1;
  return (
    <Card style={{ paddingVertical: 2, paddingLeft: 12 }}>
      <ListRow
        leading={<SwingThumbnail swing={swing} hasFailed={status === 'failed'} />}
        title={swing.result ? getResultTitle(swing.result) : STATUS_TITLES[status]}
        subtitle={`${formatSwingSetup(swing)}\n${formatPastDate(new Date(swing.createdAt), now)}`}
        trailing={otherFaultCount > 0 && <Badge tone="warning" label={`+${otherFaultCount}`} />}
        onPress={onPress}
      />
    </Card>
  );
}
