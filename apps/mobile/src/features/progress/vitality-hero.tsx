import { CATEGORIES, CATEGORY_LABELS, type Category } from '@golf/domain/skills';
import { VITALITY_ROUND_CAP, type Vitality } from '@golf/domain/vitality';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import {
  Card,
  CATEGORY_COLORS,
  CategoryIcon,
  Column,
  createThemedStyles,
  OBJECT_COLORS,
  RADIUS,
  Row,
  Text,
  Touchable,
  useTheme,
} from '../../ui/index.ts';
import { describeVitality } from '../vitality/describe-vitality.ts';
import { useVitality } from '../vitality/use-vitality.ts';

/** Degrees clockwise from the top, so that each sector points at its label. */
const SECTOR_ANGLES: Record<Category, number> = {
  putting: 330,
  shortGame: 270,
  approach: 210,
  teeShots: 30,
  mentalGame: 90,
  courseManagement: 150,
};

/** Returns the radius, 0 to 100, of a sector whose area is proportional to `vitalityValue`. */
function computeRadius(vitalityValue: number): number {
  return 100 * Math.sqrt(vitalityValue / 100);
}

/** Returns the path of a 60° sector that points up from the origin. */
function createSectorPath(radius: number): string {
  return `M0 0L${-radius / 2} ${(-radius * Math.sqrt(3)) / 2}a${radius} ${radius} 0 0 1 ${radius} 0z`;
}

/** A polar area chart: each sector's area is its category's Vitality. */
function VitalitySectors({ vitality }: { vitality: Vitality }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.chart}>
      <Svg width="100%" height="100%" viewBox="-102 -102 204 204">
        {CATEGORIES.map((category) => (
          <G key={category} transform={`rotate(${SECTOR_ANGLES[category]})`}>
            <Path d={createSectorPath(100)} fill={CATEGORY_COLORS[category]} opacity={0.28} />
            <Path
              d={createSectorPath(computeRadius(vitality[category].value))}
              fill={CATEGORY_COLORS[category]}
            />
            <Path d={createSectorPath(102)} fill="none" stroke={colors.hero} strokeWidth={4} />
          </G>
        ))}
        <Circle
          r={computeRadius(VITALITY_ROUND_CAP)}
          fill="none"
          stroke={colors.onHeroMuted}
          strokeDasharray="3 4"
        />
      </Svg>
    </View>
  );
}

interface VitalityHeroProps {
  selectedCategory: Category;
  onSelectCategory(category: Category): void;
}

/** All six scores at once. The labels select the category of the chart below. */
export function VitalityHero({ selectedCategory, onSelectCategory }: VitalityHeroProps): ReactNode {
  const styles = useStyles();
  const vitality = useVitality();
  const options = CATEGORIES.map((category) => (
    <Touchable
      key={category}
      role="radio"
      aria-label={`${CATEGORY_LABELS[category]}, ${vitality[category].value}`}
      aria-checked={category === selectedCategory}
      hasHaptic
      style={[styles.option, category === selectedCategory && styles.selectedOption]}
      onPress={() => onSelectCategory(category)}
    >
      <Row gap={4}>
        <CategoryIcon category={category} size={15} />
        <Text variant="subheading" color="onHero" maxFontSizeMultiplier={1.2}>
          {vitality[category].value}
        </Text>
      </Row>
      <Text variant="micro" color="onHeroMuted" align="center" maxFontSizeMultiplier={1.1}>
        {CATEGORY_LABELS[category]}
      </Text>
    </Touchable>
  ));
  return (
    <Card variant="hero" gap={8}>
      <Column gap={2}>
        <Text variant="overline" color="accent">
          Skill Vitality
        </Text>
        <Text role="heading" variant="heading" color="onHero" maxFontSizeMultiplier={1.2}>
          {describeVitality(vitality)}
        </Text>
      </Column>
      <Row role="radiogroup" aria-label="Category" gap={4} style={styles.options}>
        <Column>{options.slice(0, 3)}</Column>
        <VitalitySectors vitality={vitality} />
        <Column>{options.slice(3)}</Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flex: 1, aspectRatio: 1 },
  options: { marginHorizontal: -10, marginBottom: -8 },
  option: {
    width: 84,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selectedOption: { backgroundColor: OBJECT_COLORS.shadow, borderColor: colors.accent },
}));
