import { createContext, use, useState, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from './theme.ts';
import { SCREEN_MARGIN } from './tokens.ts';

const FOOTER_PADDING = 12;
/** Keeps a focused field's error message visible above the footer. */
const FIELD_CLEARANCE = 48;

/** The padding of scrolling content. Give it to the list of a screen that has `isScrollable` off. */
export const SCREEN_CONTENT_STYLE = { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 24 };

/** The height of the tab bar beneath a screen, which an open keyboard covers. */
export const TabBarHeightContext = createContext(0);

interface ScreenProps {
  /** Stays at the top: a `ScreenHeader` or `TabHeader`. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard: the primary action. */
  footer?: ReactNode;
  /** Turn off for a virtualized list or a pager. The children then fill the screen without margins. */
  isScrollable?: boolean;
  /** A change scrolls back to the top, for a screen with steps. */
  contentKey?: string;
  children: ReactNode;
  onRefresh?(): Promise<unknown>;
}

/** The frame of every screen. It handles safe areas, scrolling and the keyboard. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  contentKey,
  children,
  onRefresh,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(TabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const contentBottomInset = footer ? 0 : insets.bottom;
  const footerBottomPadding = Math.max(insets.bottom, FOOTER_PADDING);

  function refreshContent(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          key={contentKey}
          bottomOffset={footerHeight + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: SCREEN_CONTENT_STYLE.paddingBottom + contentBottomInset },
          ]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={isRefreshing}
                tintColor={colors.primary}
                onRefresh={refreshContent}
              />
            )
          }
        >
          <View style={styles.column}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={{ flex: 1, paddingBottom: contentBottomInset }}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: tabBarHeight + footerBottomPadding - FOOTER_PADDING }}>
          <View
            style={[styles.footer, isScrollable && styles.footerFade, { paddingBottom: footerBottomPadding }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { ...SCREEN_CONTENT_STYLE, flexGrow: 1 },
  column: { flexGrow: 1, gap: 12 },
  footer: {
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: FOOTER_PADDING,
    backgroundColor: colors.background,
  },
  footerFade: { boxShadow: `0 -6px 8px ${colors.background}` },
}));
