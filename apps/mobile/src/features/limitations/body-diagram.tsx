import { BODY_AREA_LABELS, BODY_AREAS, type BodyArea } from '@golf/domain/skills';
import { uniq } from 'es-toolkit/array/uniq';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import {
  Card,
  Column,
  createThemedStyles,
  MIN_TARGET_SIZE,
  RADIUS,
  Row,
  Text,
  Touchable,
  useTheme,
} from '../../ui/index.ts';

const FIGURE_WIDTH = 130;
const FIGURE_HEIGHT = 304;
/** Larger targets would overlap their neighbors. */
const FIGURE_TARGET_SIZE = 34;
const LEFT_AREAS: BodyArea[] = ['neck', 'elbow', 'wrist', 'knee'];
const RIGHT_AREAS: BodyArea[] = ['shoulder', 'back', 'hip', 'ankle'];
const ROW_HEIGHT = FIGURE_HEIGHT / LEFT_AREAS.length;

const AREA_POINTS: Record<BodyArea, { x: number; y: number }> = {
  neck: { x: 65, y: 50 },
  shoulder: { x: 93, y: 68 },
  elbow: { x: 26, y: 114 },
  wrist: { x: 17, y: 152 },
  back: { x: 65, y: 120 },
  hip: { x: 83, y: 156 },
  knee: { x: 51, y: 219 },
  ankle: { x: 79, y: 280 },
};

/** The left half of a figure seen from behind, open along the spine. */
const HALF_BODY_PATH =
  'M58 38v11q-2 6-16 9-12 3-13 17l-3 24-6 15q-5 12-7 36l-5 12q-1 11 6 12 7-2 7-21l12-33 8-30q5 18 4 34-7 20-6 42 0 24 4 46l-1 14q-3 16 5 50l-1 8-7 8q0 4 8 4h8q3-2 1-19l4-38-1-19 6-48';

interface BodyDiagramProps {
  selectedAreas: readonly BodyArea[];
  /** `checkbox` when a tap toggles the area, `button` when it opens something. */
  role: 'checkbox' | 'button';
  onPressArea(area: BodyArea): void;
}

function AreaMarker({ area, isSelected }: { area: BodyArea; isSelected: boolean }): ReactNode {
  const { colors } = useTheme();
  const { x, y } = AREA_POINTS[area];
  const isLeft = LEFT_AREAS.includes(area);
  const labelY = ((isLeft ? LEFT_AREAS : RIGHT_AREAS).indexOf(area) + 0.5) * ROW_HEIGHT;
  const color = isSelected ? colors.danger : colors.primary;
  return (
    <>
      <Path
        d={`M${isLeft ? 0 : FIGURE_WIDTH} ${labelY}L${x} ${y}`}
        stroke={isSelected ? color : colors.borderStrong}
        strokeDasharray={[2, 3]}
      />
      <Circle cx={x} cy={y} r={isSelected ? 16 : 9} fill={color} opacity={0.18} />
      <Circle cx={x} cy={y} r={isSelected ? 8 : 4} fill={color} />
      {isSelected && (
        <Path
          d={`M${x - 3.5} ${y}h7m-3.5-3.5v7`}
          stroke={colors.surface}
          strokeWidth={2}
          strokeLinecap="round"
        />
      )}
    </>
  );
}

/** A figure with a target on each body area. The labels beside it are the accessible controls. */
export function BodyDiagram({ selectedAreas, role, onPressArea }: BodyDiagramProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();

  function renderLabel(area: BodyArea): ReactNode {
    const isSelected = selectedAreas.includes(area);
    return (
      <Touchable
        key={area}
        role={role}
        aria-label={role === 'button' ? `${BODY_AREA_LABELS[area]} injury` : BODY_AREA_LABELS[area]}
        aria-checked={role === 'checkbox' ? isSelected : undefined}
        hasHaptic
        style={[styles.label, isSelected && styles.selectedLabel]}
        onPress={() => onPressArea(area)}
      >
        <Text
          variant="captionStrong"
          color={isSelected ? 'danger' : 'text'}
          align="center"
          maxFontSizeMultiplier={1.2}
        >
          {BODY_AREA_LABELS[area].replace(' ', '\n')}
        </Text>
      </Touchable>
    );
  }

  /** Either side of the body selects `area`. */
  function renderTargets(area: BodyArea): ReactNode[] {
    const { x, y } = AREA_POINTS[area];
    return uniq([x, FIGURE_WIDTH - x]).map((left) => (
      <Pressable
        key={`${area} ${left}`}
        accessible={false}
        tabIndex={-1}
        style={[styles.target, { left, top: y }]}
        onPress={() => onPressArea(area)}
      />
    ));
  }

  return (
    <Card style={styles.card}>
      <Row gap={0} align="stretch">
        <Column flex={1} justify="space-around">
          {LEFT_AREAS.map(renderLabel)}
        </Column>
        <View aria-hidden>
          <Svg width={FIGURE_WIDTH} height={FIGURE_HEIGHT}>
            <G fill={colors.tint} stroke={colors.borderStrong} strokeWidth={1.2} strokeLinejoin="round">
              <Path d="M57 38h16l-6 132h-4z" stroke="none" />
              <Path d={HALF_BODY_PATH} />
              <Path d={HALF_BODY_PATH} transform={`translate(${FIGURE_WIDTH} 0) scale(-1 1)`} />
              <Ellipse cx={65} cy={24} rx={15} ry={18} />
              <Path d="M65 62v76M56 74q1 16-9 18M74 74q-1 16 9 18" fill="none" opacity={0.5} />
            </G>
            {BODY_AREAS.map((area) => (
              <AreaMarker key={area} area={area} isSelected={selectedAreas.includes(area)} />
            ))}
          </Svg>
          {BODY_AREAS.flatMap(renderTargets)}
        </View>
        <Column flex={1} justify="space-around">
          {RIGHT_AREAS.map(renderLabel)}
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 10 },
  label: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: 4,
    paddingHorizontal: 3,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selectedLabel: { borderColor: colors.danger, backgroundColor: colors.dangerSurface },
  target: {
    position: 'absolute',
    width: FIGURE_TARGET_SIZE,
    height: FIGURE_TARGET_SIZE,
    margin: -FIGURE_TARGET_SIZE / 2,
  },
}));
