import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from './button.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { MIN_TARGET_SIZE, SCREEN_MARGIN } from './tokens.ts';

/** A fixed header must leave room for the content on a small phone. */
const MAX_HEADER_TEXT_SCALE = 1.2;

/** Goes back, or to Home when a link opened this screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The margins of a header, for one with its own content. */
export function HeaderBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap={8} style={styles.bar}>
      {children}
    </Row>
  );
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The header of a pushed screen. `leading` defaults to a Back button. */
export function ScreenHeader({ title, subtitle, leading, trailing }: HeaderProps): ReactNode {
  return (
    <HeaderBar>
      {leading ?? <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />}
      <Column flex={1}>
        <Text
          role="heading"
          variant="button"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="textMuted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </Column>
      <Row gap={8} style={styles.trailing}>
        {trailing}
      </Row>
    </HeaderBar>
  );
}

/** The large header of a tab. `subtitle` is shown above the title. */
export function TabHeader({ title, subtitle, leading, trailing }: HeaderProps): ReactNode {
  return (
    <HeaderBar>
      {leading}
      <Column flex={1}>
        {subtitle !== undefined && (
          <Text
            variant="captionStrong"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
          >
            {subtitle}
          </Text>
        )}
        <Text
          role="heading"
          variant="largeTitle"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1}
        >
          {title}
        </Text>
      </Column>
      {trailing}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  trailing: { minWidth: MIN_TARGET_SIZE },
});
