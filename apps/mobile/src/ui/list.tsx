import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Button, type ButtonProps } from './button.tsx';
import { Card } from './card.tsx';
import { Icon } from './icon.tsx';
import { Column, Divider, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A value or badge. It can be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({ title, subtitle, leading, trailing, onPress }: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <Column flex={1}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} onPress={onPress}>
      {content}
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Touchable>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: Omit<ListRowProps, 'trailing' | 'onPress'> & {
  value: boolean;
  onChange(value: boolean): void;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          trackColor={{ true: colors.positive, false: colors.borderStrong }}
          thumbColor={colors.onHero}
          onValueChange={onChange}
        />
      }
    />
  );
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card gap={0} style={styles.listCard}>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </Card>
  );
}

export function SectionHeader({ title, action }: { title: string; action?: ButtonProps }): ReactNode {
  return (
    <Row justify="space-between" style={styles.sectionHeader}>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {action && <Button variant="link" size="small" style={styles.sectionAction} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingVertical: 10 },
  listCard: { paddingVertical: 4 },
  sectionHeader: { marginTop: 10 },
  sectionAction: { marginVertical: -10, marginRight: -12 },
});
