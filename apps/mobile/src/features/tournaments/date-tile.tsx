import { formatDate } from '@golf/domain/primitives';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

import { Column, Text, TONE_COLORS, useTheme, type Tone } from '../../ui/index.ts';

const TILE_SIZE = 46;

/** The month and day of the `YYYY-MM-DD` value `date`. */
export function DateTile({ date, tone }: { date: string; tone: Tone }): ReactNode {
  const { colors } = useTheme();
  const { background, content } = TONE_COLORS[tone];
  const day = parseISO(date);
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: TILE_SIZE, height: TILE_SIZE, borderRadius: 14, backgroundColor: colors[background] }}
    >
      <Text variant="micro" color={content} maxFontSizeMultiplier={1}>
        {formatDate(day, 'shortMonth')}
      </Text>
      <Text variant="subheading" color={content} maxFontSizeMultiplier={1} style={{ marginTop: -2 }}>
        {day.getDate()}
      </Text>
    </Column>
  );
}
