import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Button, IconButton } from './button.tsx';
import { Column, Row } from './layout.tsx';
import { SheetPanel } from './sheet-panel.tsx';
import { Text } from './text.tsx';
import { createThemedStyles } from './theme.ts';
import { ModalToast } from './toast.tsx';
import { SCREEN_MARGIN } from './tokens.ts';

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** A change scrolls back to the top, for a sheet with steps. */
  contentKey?: string;
  children: ReactNode;
  onClose(): void;
}

/** A bottom sheet for a short task within a screen. iOS shows one at a time, so change its content instead of stacking two. */
export function Sheet({ isOpen, title, footer, contentKey, children, onClose }: SheetProps): ReactNode {
  const styles = useStyles();
  // A modal would cover a screen that a button, a link or a notification opens above this one.
  const isVisible = useIsFocused() && isOpen;
  const header = (
    <Row justify="space-between" style={styles.header}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <IconButton icon={X} label="Close" variant="secondary" onPress={onClose} />
    </Row>
  );
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        {/* A modal has its own native window, outside the app's gesture root and above its toasts. */}
        <GestureHandlerRootView>
          <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
            <Pressable accessible={false} tabIndex={-1} style={styles.backdrop} onPress={onClose} />
            <SheetPanel header={header} onDismiss={onClose}>
              <ScrollView
                key={contentKey}
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
              {footer && <Column style={styles.footer}>{footer}</Column>}
              <SafeAreaView edges={['bottom']} />
            </SheetPanel>
          </KeyboardAvoidingView>
          {isVisible && <ModalToast />}
        </GestureHandlerRootView>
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
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 8 },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 16 },
  footer: {
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: 12,
    backgroundColor: colors.background,
    boxShadow: `0 -6px 8px ${colors.background}`,
  },
}));
