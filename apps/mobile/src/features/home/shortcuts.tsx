import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile, Row, Text, Touchable } from '../../ui/index.ts';

const SHORTCUTS = [
  { label: 'Ask Coach', icon: MessageCircle, path: '/coach' },
  { label: 'Plan practice', icon: Target, path: '/planner' },
  { label: 'Play a round', icon: Flag, path: '/rounds/new' },
  { label: 'See progress', icon: ChartLine, path: '/progress?section=stats' },
];

export function Shortcuts(): ReactNode {
  return (
    <Row gap={4} align="flex-start">
      {SHORTCUTS.map(({ label, icon, path }) => (
        <Touchable key={path} style={styles.shortcut} onPress={() => router.navigate(path)}>
          <IconTile icon={icon} size={52} />
          <Text variant="micro" align="center" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ shortcut: { flex: 1, alignItems: 'center', gap: 6, paddingTop: 6 } });
