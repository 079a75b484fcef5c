import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Card, Column, Text } from '../../ui/index.ts';
import { THUMBNAIL_ASPECT_RATIO } from './diagram/diagram-thumbnail.tsx';

/** A larger scale would break single words at the width of a tile. */
export const MAX_TILE_TEXT_SCALE = 1.25;

interface GalleryTileProps {
  picture: ReactNode;
  title: string;
  caption: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  onPress?(): void;
}

export function GalleryTile({
  picture,
  title,
  caption,
  style,
  children,
  onPress,
}: GalleryTileProps): ReactNode {
  return (
    <Card gap={0} style={[styles.tile, style]} onPress={onPress}>
      <View style={styles.picture}>{picture}</View>
      <Column gap={2} style={styles.details}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}>
          {caption}
        </Text>
        {children}
      </Column>
    </Card>
  );
}

/** Lays `children` out two to a row. */
export function TileRows({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.rows}>
      {Children.map(children, (tile) => (
        <View style={styles.cell}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap', margin: -5 },
  cell: { width: '50%', padding: 5 },
  tile: { flexGrow: 1, padding: 0 },
  picture: { width: '100%', aspectRatio: THUMBNAIL_ASPECT_RATIO, overflow: 'hidden' },
  details: { flexGrow: 1, paddingHorizontal: 11, paddingTop: 9, paddingBottom: 11 },
});
