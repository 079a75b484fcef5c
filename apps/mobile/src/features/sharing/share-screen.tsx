import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Button,
  ColorSchemeContext,
  Column,
  RADIUS,
  Screen,
  SCREEN_MARGIN,
  ScreenHeader,
  SegmentedControl,
  useTheme,
} from '../../ui/index.ts';
import { CARD_THEME_NAMES, CARD_THEMES, CardThemeContext } from './card-theme.tsx';
import { CARD_HEIGHT, CARD_WIDTH, ShareCard, type ShareCardProps } from './share-card.tsx';
import { useShareImage } from './use-share-image.ts';

/** The height of the header, the theme picker, the footer and typical safe areas. */
const CONTROLS_HEIGHT = 280;
const THEME_OPTIONS = CARD_THEME_NAMES.map((value) => ({ value, label: CARD_THEMES[value].label }));

/** Previews a card, scaled to fit, and shares it at full size with square corners. */
export function ShareScreen(cardProps: ShareCardProps): ReactNode {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const [themeName, setThemeName] = useState<keyof typeof CARD_THEMES>('forest');
  const { viewRef, isSharing, shareImage } = useShareImage(`${cardProps.overline}: ${cardProps.title}`);
  const cardTheme = CARD_THEMES[themeName];
  const scale = Math.min((width - 2 * SCREEN_MARGIN) / CARD_WIDTH, (height - CONTROLS_HEIGHT) / CARD_HEIGHT);
  return (
    <Screen
      header={<ScreenHeader title="Share" />}
      footer={<Button icon={Share} label="Share picture" isLoading={isSharing} onPress={shareImage} />}
    >
      <Column flex={1} align="center" justify="center">
        <View
          style={[
            styles.preview,
            { width: CARD_WIDTH * scale, height: CARD_HEIGHT * scale, borderColor: colors.border },
          ]}
        >
          <View style={{ transform: [{ scale }] }}>
            <View ref={viewRef} collapsable={false} style={{ backgroundColor: cardTheme.skyTop }}>
              <CardThemeContext value={cardTheme}>
                <ColorSchemeContext value={cardTheme.colorScheme}>
                  <ShareCard {...cardProps} />
                </ColorSchemeContext>
              </CardThemeContext>
            </View>
          </View>
        </View>
      </Column>
      <SegmentedControl
        label="Look"
        options={THEME_OPTIONS}
        value={themeName}
        onChange={(name) => setThemeName(name)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
