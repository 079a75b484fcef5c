import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, RADIUS, Row } from '../../ui/index.ts';

const SHORTCUTS = [
  { label: 'Ask Coach', icon: MessageCircle, path: '/coach' },
  { label: 'Plan practice', icon: Target, path: '/planner' },
  { label: 'Play a round', icon: Flag, path: '/rounds/new' },
  { label: 'See progress', icon: ChartLine, path: '/progress?section=stats' },
];

export function Shortcuts(): ReactNode {
  return (
    <Row canWrap gap={12} align="stretch">
      {SHORTCUTS.map(({ label, icon, path }) => (
        <Button
          key={path}
          variant="outline"
          size="small"
          label={label}
          icon={icon}
          style={styles.shortcut}
          onPress={() => router.navigate(path)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexBasis: '45%',
    flexGrow: 1,
    minHeight: 56,
    paddingHorizontal: 12,
    borderRadius: RADIUS.card,
  },
});
