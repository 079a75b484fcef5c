import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle, type StyleProp, type ViewStyle } from 'react-native';

import { HoleMap } from './hole-map.tsx';
import { useMapColors } from './map-colors.ts';

interface FittedHoleMapProps extends Omit<ComponentProps<typeof HoleMap>, 'width' | 'height'> {
  style: StyleProp<ViewStyle>;
  /** Controls that lie over the map. */
  children?: ReactNode;
}

/** A `HoleMap` that takes its size from the layout of `style`. */
export function FittedHoleMap({ style, children, ...mapProps }: FittedHoleMapProps): ReactNode {
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  return (
    <View
      style={[{ overflow: 'hidden', backgroundColor: useMapColors().ground }, style]}
      onLayout={(event) => setFrame(event.nativeEvent.layout)}
    >
      {frame && frame.height > 0 && (
        <View style={StyleSheet.absoluteFill}>
          <HoleMap {...mapProps} width={frame.width} height={frame.height} />
        </View>
      )}
      {children}
    </View>
  );
}
