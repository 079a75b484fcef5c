import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Column, Contours, createThemedStyles, RADIUS, Row, Text } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import { HoleBackdrop, type DrawnHole } from './hole-backdrop.tsx';
import { describeCardFacts } from './round-text.ts';

/** The heights that the text beside the map needs, at the default text size. */
const MIN_HEIGHTS = { heading: 96, withFooter: 124, withDetails: 172 };
const MAX_TEXT_SCALE = 1.2;

interface HoleHeroProps {
  hole: DrawnHole;
  /** A small button, shown at every height. */
  action?: ReactNode;
  /** Shown beside the map, when the height allows. */
  details?: ReactNode;
  /** A line shown at every height. */
  footer?: ReactNode;
}

/** The heading of a hole. It takes the free height of its parent, and draws the hole when that is enough. */
export function HoleHero({ hole, action, details, footer }: HoleHeroProps): ReactNode {
  const styles = useStyles();
  const { distanceUnit } = useProfile();
  const [height, setHeight] = useState(0);
  const scaledHeight = height / Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  const hasMap = scaledHeight >= (footer ? MIN_HEIGHTS.withFooter : MIN_HEIGHTS.heading);
  const heading = (
    <>
      <Text
        role="heading"
        variant={hasMap ? 'largeTitle' : 'heading'}
        color="onHero"
        maxFontSizeMultiplier={1}
        style={!hasMap && styles.barTitle}
      >
        Hole {hole.holeNumber}
      </Text>
      <Text variant={hasMap ? 'bodyStrong' : 'captionStrong'} color="onHero" maxFontSizeMultiplier={1.1}>
        {describeCardFacts(hole, distanceUnit)}
      </Text>
    </>
  );
  return (
    <View
      testID="hole-hero"
      style={styles.hero}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {hasMap ? (
        <>
          <HoleBackdrop hole={hole} />
          <Column justify="space-between" style={styles.mapContent}>
            <Column>{heading}</Column>
            <Column gap={7} style={styles.besideMap}>
              {scaledHeight >= MIN_HEIGHTS.withDetails && details}
              {footer}
            </Column>
          </Column>
          <Row style={styles.mapAction}>{action}</Row>
        </>
      ) : (
        <>
          <Contours />
          <Column style={styles.barContent}>
            <Row gap={8} style={styles.barHeading}>
              {heading}
              <Row style={styles.barAction}>{action}</Row>
            </Row>
            {footer}
          </Column>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.hero,
  },
  // Out of the flow, so that the content never changes the height that selected it.
  mapContent: { position: 'absolute', inset: 0, paddingHorizontal: 16, paddingVertical: 12 },
  besideMap: { width: '62%' },
  mapAction: { position: 'absolute', right: 8, bottom: 8 },
  barContent: { paddingHorizontal: 14, paddingVertical: 3 },
  barHeading: { minHeight: 36 },
  barTitle: { flexGrow: 1, flexShrink: 0 },
  barAction: { marginRight: -8 },
}));
