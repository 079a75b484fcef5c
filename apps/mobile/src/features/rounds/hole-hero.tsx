import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Contours, createThemedStyles, RADIUS, Row, Text } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import { HoleBackdrop, type DrawnHole } from './hole-backdrop.tsx';
import { describeCardFacts } from './round-text.ts';

const MIN_MAP_HEIGHT = 100;
const MIN_DETAILS_HEIGHT = 140;
/** The height that a footer of two lines adds to each minimum. */
const FOOTER_HEIGHT = 40;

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
  const freeHeight = height - (footer ? FOOTER_HEIGHT : 0);
  const hasMap = freeHeight >= MIN_MAP_HEIGHT;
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
    <View style={styles.hero} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {hasMap ? (
        <>
          <HoleBackdrop hole={hole} />
          <Column justify="space-between" style={styles.mapContent}>
            <Column>{heading}</Column>
            <Column gap={4} style={styles.besideMap}>
              {freeHeight >= MIN_DETAILS_HEIGHT && details}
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
  mapContent: { flexGrow: 1, paddingHorizontal: 16, paddingVertical: 14 },
  besideMap: { width: '58%' },
  mapAction: { position: 'absolute', right: 8, bottom: 8 },
  barContent: { paddingHorizontal: 14, paddingVertical: 3 },
  barHeading: { minHeight: 36 },
  barTitle: { flexGrow: 1, flexShrink: 0 },
  barAction: { marginRight: -8 },
}));
