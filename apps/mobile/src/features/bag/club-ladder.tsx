import {
  convertDistance,
  formatDistance,
  getItemAt,
  roundDistance,
  type DistanceUnit,
} from '@golf/domain/primitives';
import { classifyClubGap, CLUBS, type Club } from '@golf/domain/strategy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, createThemedStyles, ListCard, Row, Text, Touchable } from '../../ui/index.ts';

const GAP_LABELS = { normal: 'gap', wide: 'wide gap', overlap: 'overlap' };

/** Subtracts the rounded distances, so that the gap agrees with the two numbers on screen. */
function formatGap(longerClub: Club, shorterClub: Club, unit: DistanceUnit): string {
  const gap = roundDistance(longerClub.distanceYards, unit) - roundDistance(shorterClub.distanceYards, unit);
  return formatDistance(convertDistance(gap, unit, 'yards'), unit);
}

interface ClubLadderProps {
  /** Longest first. */
  clubs: readonly Club[];
  unit: DistanceUnit;
  onSelect(club: Club): void;
}

/** A bar for each club. Its bright end is the gap down to the next club. */
export function ClubLadder({ clubs, unit, onSelect }: ClubLadderProps): ReactNode {
  const styles = useStyles();
  const longestYards = getItemAt(clubs, 0).distanceYards;
  return (
    <ListCard>
      {clubs.map((club, index) => {
        const nextClub = clubs[index + 1];
        const gapKind = nextClub ? classifyClubGap(club, nextClub) : 'normal';
        const coveredYards = (nextClub ?? club).distanceYards;
        const isFlagged = gapKind !== 'normal';
        return (
          <Touchable key={club.clubId} style={styles.row} onPress={() => onSelect(club)}>
            <Column flex={1} gap={7}>
              <Row justify="space-between" gap={4} canWrap>
                <Text variant="bodyStrong">{CLUBS[club.clubId].label}</Text>
                {nextClub && (
                  <Text
                    variant={isFlagged ? 'captionStrong' : 'caption'}
                    color={isFlagged ? 'onWarning' : 'textMuted'}
                  >
                    {formatGap(club, nextClub, unit)}
                    {isFlagged ? ' · ' : ' '}
                    {GAP_LABELS[gapKind]}
                  </Text>
                )}
              </Row>
              <View style={styles.track}>
                <View style={[styles.covered, { flex: coveredYards }]} />
                <View
                  style={[
                    isFlagged ? styles.flaggedGap : styles.gap,
                    { flex: club.distanceYards - coveredYards },
                  ]}
                />
                <View style={{ flex: longestYards - club.distanceYards }} />
              </View>
            </Column>
            <Text variant="subheading" align="right" style={styles.distance}>
              {formatDistance(club.distanceYards, unit)}
            </Text>
          </Touchable>
        );
      })}
    </ListCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 60, paddingVertical: 10 },
  track: {
    flexDirection: 'row',
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  covered: { backgroundColor: colors.borderStrong },
  gap: { backgroundColor: colors.primary },
  flaggedGap: { backgroundColor: colors.onWarning },
  distance: { minWidth: 64, flexShrink: 0 },
}));
