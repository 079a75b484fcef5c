import { isAnalyzed, REFERENCE_RANGES, type SwingAnalysis, type SwingResult } from '@golf/domain/swings';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useUpload } from '../../../sync/upload-hooks.tsx';
import { Card, Column, createThemedStyles, Icon, RADIUS, Row, Text } from '../../../ui/index.ts';
import { useProfile } from '../../profile/use-profile.ts';
import { formatPastDate } from '../../progress/format-past-date.ts';
import { KeyFrame } from '../player/key-frame.tsx';
import { formatMeasurement, formatSwingSetup, getResultTitle } from '../swing-texts.ts';
import { useIsClipMissing } from '../use-swings.ts';

/** Half of the gap between two tiles. */
export const TILE_MARGIN = 5;
const STATUS_TITLES = {
  uploading: 'Uploading',
  offline: 'Needs connection',
  analyzing: 'Analyzing',
  failed: 'Couldn’t be analyzed',
  done: 'Analyzed',
};

function formatTileTitle(result: SwingResult): string {
  const otherFaultCount = result.faults.length - 1;
  return `${getResultTitle(result)}${otherFaultCount > 0 ? ` +${otherFaultCount}` : ''}`;
}

interface SwingTileProps {
  swing: SwingAnalysis;
  now: Date;
  onPress(): void;
}

/** One cell of a two-column gallery: the frame and size of the main fault, or the state of the analysis. */
export function SwingTile({ swing, now, onPress }: SwingTileProps): ReactNode {
  const styles = useStyles();
  const { distanceUnit } = useProfile();
  const upload = useUpload(swing.videoKey);
  const status = useIsClipMissing(swing) ? 'failed' : (upload?.status ?? swing.status);
  const hasFailed = status === 'failed';
  const { result } = swing;
  const fault = result?.measurements.find(({ code }) => code === result.faults[0]?.code);
  return (
    <Card gap={0} style={styles.tile} onPress={onPress}>
      {isAnalyzed(swing) ? (
        <KeyFrame swing={swing} event={fault ? REFERENCE_RANGES[fault.code].event : 'top'} isAnnotated />
      ) : (
        <View style={[styles.placeholder, hasFailed && styles.failedPlaceholder]}>
          <Icon
            icon={hasFailed ? CircleAlert : Hourglass}
            size={40}
            color={hasFailed ? 'danger' : 'primary'}
          />
        </View>
      )}
      <Column gap={1} style={styles.caption}>
        <Row justify="space-between" gap={0} canWrap>
          <Text variant="overline" color="textMuted" maxFontSizeMultiplier={1.3}>
            {formatPastDate(new Date(swing.createdAt), now)}
          </Text>
          {fault && (
            <Text variant="micro" color="danger" maxFontSizeMultiplier={1.3}>
              {formatMeasurement(fault.code, fault.value, distanceUnit)}
            </Text>
          )}
        </Row>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          {result ? formatTileTitle(result) : STATUS_TITLES[status]}
        </Text>
        <Text variant="micro" color="textMuted" maxFontSizeMultiplier={1.3}>
          {formatSwingSetup(swing)}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flexGrow: 1, margin: TILE_MARGIN, padding: 5, borderRadius: 18 },
  placeholder: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    backgroundColor: colors.tint,
  },
  failedPlaceholder: { backgroundColor: colors.dangerSurface },
  caption: { paddingVertical: 7, paddingHorizontal: 4 },
}));
