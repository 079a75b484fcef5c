import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Button, IconButton } from './button.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { createThemedStyles } from './theme.ts';
import { SCREEN_MARGIN } from './tokens.ts';

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
  onClose(): void;
}

/** A bottom sheet for a short task within a screen. iOS shows one at a time, so change its content instead of stacking two. */
export function Sheet({ isOpen, title, footer, children, onClose }: SheetProps): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <Pressable accessible={false} tabIndex={-1} style={styles.backdrop} onPress={onClose} />
          <Animated.View entering={SlideInDown} style={styles.sheet}>
            <Row justify="space-between" style={styles.header}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              <IconButton icon={X} label="Close" variant="secondary" onPress={onClose} />
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer && <Column style={styles.footer}>{footer}</Column>}
            <SafeAreaView edges={['bottom']} />
          </Animated.View>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}

interface ConfirmSheetProps extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  onConfirm(): void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isLoading,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const footer = (
    <>
      <Button variant="danger" label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel} onPress={sheetProps.onClose} />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <Text color="textMuted">{message}</Text>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1, minHeight: 72 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 30,
    borderTopRightRadius: 30,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 16, paddingBottom: 8 },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 16 },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12 },
}));
