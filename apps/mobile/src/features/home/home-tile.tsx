import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Row, Text, useTheme } from '../../ui/index.ts';

/** Keeps the longest words whole in half the width of a small phone. */
const MAX_TILE_TEXT_SCALE = 1.2;

interface HomeTileProps {
  overline: string;
  title: string;
  caption: string;
  /** Fills the top of the tile. */
  picture: ReactNode;
  onPress(): void;
}

/** Two fit side by side in a `Row` with `canWrap`. An odd one takes the full width. */
export function HomeTile({ overline, title, caption, picture, onPress }: HomeTileProps): ReactNode {
  return (
    <Card gap={0} style={styles.tile} onPress={onPress}>
      <Column gap={2} style={styles.text}>
        <Text
          variant="overline"
          color="textMuted"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}
        >
          {overline}
        </Text>
        <Text variant="subheading" maxFontSizeMultiplier={1.1}>
          {title}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}
        >
          {caption}
        </Text>
      </Column>
      <View style={styles.picture}>{picture}</View>
    </Card>
  );
}

/** A tile's picture made of `children` in a row, over `background` or the hero color. */
export function TileBanner({
  background,
  children,
}: {
  background?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Column flex={1} style={{ backgroundColor: useTheme().colors.hero }}>
      {background}
      <Row gap={6} style={styles.banner}>
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the text precedes the picture in the accessible name.
  tile: { flexDirection: 'column-reverse', flexBasis: '45%', flexGrow: 1, padding: 0 },
  picture: { height: 84 },
  banner: { position: 'absolute', inset: 0, paddingHorizontal: 10 },
  text: { flexGrow: 1, padding: 12 },
});
