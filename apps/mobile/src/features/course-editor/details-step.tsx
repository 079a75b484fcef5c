import { courseSchema } from '@golf/domain/courses';
import { HOLES_PER_NINE } from '@golf/domain/scorecards';
import { range } from 'es-toolkit/math/range';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Rect } from 'react-native-svg';

import {
  Button,
  Card,
  ColorSchemeContext,
  Column,
  Flagstick,
  FONT_FAMILIES,
  Hills,
  OBJECT_COLORS,
  Picture,
  PictureTile,
  PineTree,
  RADIUS,
  Row,
  Screen,
  SegmentedControl,
  Text,
  TextField,
  useTheme,
} from '../../ui/index.ts';
import { PositionPicker } from '../courses/position-picker.tsx';
import type { StepProps } from './step-props.ts';

const UNIT_OPTIONS = [
  { value: 'yards', label: 'Card in yards' },
  { value: 'meters', label: 'Card in meters' },
] as const;

/** Shows `children` on a club's entrance sign. The landscape behind it takes up spare height. */
function EntranceSign({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column justify="flex-end" style={styles.scene}>
      <View style={StyleSheet.absoluteFill}>
        <Picture>
          <Circle cx={104} cy={26} r={9} fill={useTheme().sceneColors.sun} />
          <Hills />
          <PineTree x={46} y={40} scale={0.5} />
          <PineTree x={58} y={39} scale={0.35} />
          <Flagstick x={92} y={58} scale={0.7} />
        </Picture>
      </View>
      <Card variant="hero" gap={8} style={styles.sign}>
        <ColorSchemeContext value="dark">{children}</ColorSchemeContext>
      </Card>
      <View style={styles.posts} />
    </Column>
  );
}

function FlagsPicture({ flagCount }: { flagCount: number }): ReactNode {
  return (
    <Picture>
      <Rect width={160} height={100} fill={useTheme().sceneColors.fairway} />
      {range(flagCount).map((index) => (
        <Flagstick
          key={index}
          x={12 + 13 * (index % HOLES_PER_NINE)}
          y={index < HOLES_PER_NINE ? 47 : 70}
          scale={0.5}
        />
      ))}
    </Picture>
  );
}

export function DetailsStep({
  draft,
  header,
  finishButton,
  message,
  onChange,
}: StepProps & { message: string }): ReactNode {
  const { colorScheme } = useTheme();
  const [hasTriedToFinish, setHasTriedToFinish] = useState(false);
  const nameProblem = courseSchema.shape.name.safeParse(draft.name).error?.issues[0]?.message;

  function finishStep(): void {
    setHasTriedToFinish(true);
    if (!nameProblem) finishButton.onPress();
  }

  return (
    <Screen header={header} footer={<Button {...finishButton} onPress={finishStep} />}>
      <EntranceSign>
        <Text role="heading" variant="overline" color="accent" align="center">
          Which course is it?
        </Text>
        <TextField
          label="Course name"
          isLabelHidden
          placeholder="Course name"
          autoFocus={draft.name === ''}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={1.2}
          style={styles.nameInput}
          value={draft.name}
          errorMessage={hasTriedToFinish ? nameProblem : undefined}
          onChangeText={(name) => onChange({ name })}
        />
        <Text variant="caption" color="onHeroMuted" align="center">
          {message}
        </Text>
      </EntranceSign>
      <Row role="radiogroup" aria-label="Holes">
        {[9, 18].map((holeCount) => (
          <PictureTile
            key={holeCount}
            title={`${holeCount} holes`}
            picture={<FlagsPicture flagCount={holeCount} />}
            pictureHeight={62}
            isSelected={draft.holeCount === holeCount}
            onPress={() => onChange({ holeCount })}
          />
        ))}
      </Row>
      <SegmentedControl
        label="Distance unit"
        options={UNIT_OPTIONS}
        value={draft.distanceUnit}
        onChange={(distanceUnit) => onChange({ distanceUnit })}
      />
      <Column gap={6}>
        <PositionPicker value={draft} onChange={onChange} />
        <Text variant="caption" color="textMuted" align="center">
          Optional. A location adds typical weather to your game plan.
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, padding: 12, borderRadius: RADIUS.hero, overflow: 'hidden' },
  sign: { padding: 12, borderWidth: 2, borderColor: OBJECT_COLORS.gold },
  posts: {
    height: 22,
    marginHorizontal: 56,
    borderLeftWidth: 10,
    borderRightWidth: 10,
    borderColor: OBJECT_COLORS.wood,
  },
  nameInput: { fontFamily: FONT_FAMILIES.display, fontSize: 20, paddingHorizontal: 8, textAlign: 'center' },
});
