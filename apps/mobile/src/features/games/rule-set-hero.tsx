import { CUSTOM_BASE_NAMES } from '@golf/domain/formats';
import { CUSTOM_BASES, type CustomBase, type CustomRules } from '@golf/domain/rounds';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import {
  Card,
  ColorSchemeContext,
  Column,
  FONT_FAMILIES,
  FormTextField,
  Row,
  SegmentedControl,
  Text,
  useTheme,
} from '../../ui/index.ts';
import { BasePicture } from './format-picture.tsx';

const BASE_OPTIONS = CUSTOM_BASES.map((base) => ({ value: base, label: CUSTOM_BASE_NAMES[base] }));

const BASE_DESCRIPTIONS: Record<CustomBase, string> = {
  none: 'Only awards and penalties count. Most points wins.',
  strokePlay: 'Awards take strokes off and penalties add them. Lowest wins.',
  stableford: 'Awards add to the Stableford points and penalties take from them.',
  skins: 'Each skin is a point. Awards add points and penalties take them.',
};

/** The name and scoring base of the format. */
export function RuleSetHero({ control }: { control: Control<CustomRules> }): ReactNode {
  const { colorScheme } = useTheme();
  const { value: base, onChange: setBase } = useController({ control, name: 'base' }).field;
  return (
    <>
      <Card variant="hero" style={{ padding: 12 }}>
        <ColorSchemeContext value="dark">
          <FormTextField
            control={control}
            name="name"
            label="Format name"
            isLabelHidden
            placeholder="Name your game"
            keyboardAppearance={colorScheme}
            maxFontSizeMultiplier={1.2}
            style={{ fontFamily: FONT_FAMILIES.display, fontSize: 26 }}
          />
        </ColorSchemeContext>
        <Row gap={12}>
          <BasePicture base={base} />
          <Column flex={1}>
            <Text variant="overline" color="accent">
              Based on {CUSTOM_BASE_NAMES[base]}
            </Text>
            <Text variant="caption" color="onHeroMuted">
              {BASE_DESCRIPTIONS[base]}
            </Text>
          </Column>
        </Row>
      </Card>
      <SegmentedControl
        variant="tabs"
        label="Scoring base"
        options={BASE_OPTIONS}
        value={base}
        onChange={setBase}
      />
    </>
  );
}
