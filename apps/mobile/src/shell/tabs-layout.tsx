import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Target from 'lucide-react-native/icons/target';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, Icon, TabBarHeightContext, Text, Touchable } from '../ui/index.ts';

const TAB_HEIGHT = 58;

const TABS = [
  { name: 'index', title: 'Home', icon: House },
  { name: 'practice', title: 'Practice', icon: Target },
  { name: 'play', title: 'Play', icon: Flag },
  { name: 'coach', title: 'Coach', icon: MessageCircle },
  { name: 'progress', title: 'Progress', icon: ChartLine },
];

function TabBar({ state, navigateToTab, height }: BottomTabBarProps & { height: number }): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { height }]}>
      {TABS.map(({ name, title, icon }) => {
        const route = state.routes.find((candidate) => candidate.name === name);
        const isSelected = route === state.routes[state.index];
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => route && navigateToTab(route.key)}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={icon} size={22} color={color} />
            </View>
            <Text variant="micro" color={color} maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabsLayout(): ReactNode {
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset, so the screens above it have none.
  const screenInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  const tabBarHeight = TAB_HEIGHT + insets.bottom;
  return (
    <SafeAreaInsetsContext value={screenInsets}>
      <TabBarHeightContext value={tabBarHeight}>
        <Tabs
          screenOptions={{ headerShown: false }}
          tabBar={(props) => <TabBar {...props} height={tabBarHeight} />}
        >
          {TABS.map(({ name, title }) => (
            <Tabs.Screen key={name} name={name} options={{ title }} />
          ))}
        </Tabs>
      </TabBarHeightContext>
    </SafeAreaInsetsContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 8,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, height: TAB_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
  indicator: { paddingHorizontal: 16, paddingVertical: 4, borderRadius: 15, overflow: 'hidden' },
  selectedIndicator: { backgroundColor: colors.tint },
}));
