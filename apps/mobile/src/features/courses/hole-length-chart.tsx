import { computeTotalDistance, type TeeHole } from '@golf/domain/courses';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Icon, RADIUS, Row, Text, useTheme } from '../../ui/index.ts';

const FLAG_SIZE = 13;
/** Subtracted from par, it leaves the number of full shots, which stands in for a missing distance. */
const REGULATION_PUTT_COUNT = 2;

interface HoleLengthChartProps {
  holes: TeeHole[];
  /** Replaces the hole numbers. */
  labels?: string[];
  maxBarHeight: number;
  color: string;
  /** Highlights only these hole numbers, with a flag on the first. */
  playOrder?: number[];
}

/** Draws each of `holes` as a bar of its length. */
export function HoleLengthChart({
  holes,
  labels,
  maxBarHeight,
  color,
  playOrder,
}: HoleLengthChartProps): ReactNode {
  const { colors } = useTheme();
  const labelStyle = labels ? ({ textAlign: 'center' } as const) : { fontSize: 9 };
  const hasDistances = computeTotalDistance(holes) !== null;
  const lengths = holes.map(({ par, distance }) =>
    hasDistances && distance ? distance : par - REGULATION_PUTT_COUNT,
  );
  return (
    <Row aria-hidden gap={0}>
      {lengths.map((length, index) => (
        <Column key={index} flex={1} align="center" gap={2}>
          <Column
            align="center"
            justify="flex-end"
            style={{ width: '60%', maxWidth: 14, height: maxBarHeight + (playOrder ? FLAG_SIZE : 0) }}
          >
            {playOrder?.[0] === index + 1 && <Icon icon={Flag} size={FLAG_SIZE} />}
            <View
              style={{
                width: '100%',
                height: (maxBarHeight * length) / Math.max(...lengths),
                borderRadius: RADIUS.small,
                backgroundColor: !playOrder || playOrder.includes(index + 1) ? color : colors.heroControl,
              }}
            />
          </Column>
          <Text variant="micro" color="textMuted" maxFontSizeMultiplier={1} style={labelStyle}>
            {labels?.[index] ?? index + 1}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
