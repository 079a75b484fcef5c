import { CLUBS, type ClubId, type HolePlan } from '@golf/domain/strategy';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, Icon, Row, Text } from '../../ui/index.ts';

/** Returns the mark on the sole of `clubId`, such as "3W" or "7i". */
function abbreviateClub(clubId: ClubId): string {
  const { kind, label, shortLabel = label } = CLUBS[clubId];
  if (kind === 'driver' || kind === 'wedge') return shortLabel;
  return label.charAt(0) + { wood: 'W', hybrid: 'H', iron: 'i' }[kind];
}

interface RouteStripProps {
  hole: HolePlan;
  /** The length that fills the width, so that several strips share a scale. */
  scaleYards?: number;
}

/** The planned shots from tee to flag, each as long as it travels. */
export function RouteStrip({ hole, scaleYards = hole.lengthYards }: RouteStripProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={2} style={{ width: `${(100 * hole.lengthYards) / scaleYards}%`, minWidth: 64 }}>
      {hole.shots.map(({ clubId, distanceYards }, index) => (
        <View key={index} style={[styles.shot, index === 0 && styles.teeShot, { flex: distanceYards }]}>
          <Text
            aria-label={CLUBS[clubId].label}
            variant="micro"
            color={index === 0 ? 'onPrimary' : 'primary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {abbreviateClub(clubId)}
          </Text>
        </View>
      ))}
      <Icon icon={Flag} size={16} color="underPar" />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shot: {
    minWidth: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    backgroundColor: colors.tint,
  },
  teeShot: { backgroundColor: colors.primary },
}));
