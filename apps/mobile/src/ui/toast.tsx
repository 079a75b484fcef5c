import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from './notice.tsx';
import { RADIUS, SCREEN_MARGIN } from './tokens.ts';

const TOAST_DURATION_MS = 5000;

interface Toast {
  message: string;
  tone?: 'accent' | 'warning' | 'error';
  /** Usually Undo. */
  action?: { label: string; onPress(): void };
}

const SetToastContext = createContext<((toast: Toast | null) => void) | null>(null);
const CurrentToastContext = createContext<Toast | null>(null);

export function useToast(): (toast: Toast) => void {
  const showToast = use(SetToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

function ToastBanner({ toast: { message, tone = 'accent', action } }: { toast: Toast }): ReactNode {
  const insets = useSafeAreaInsets();
  const setToast = use(SetToastContext);

  function runAction(): void {
    setToast?.(null);
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOut}
      style={[styles.toast, { top: insets.top, pointerEvents: action ? 'auto' : 'none' }]}
    >
      <Notice
        message={message}
        tone={tone}
        icon={tone === 'accent' ? CircleCheck : CircleAlert}
        action={action && { label: action.label, onPress: runAction }}
      />
    </Animated.View>
  );
}

/** Repeats inside a modal each toast that is raised while the modal is open. */
export function ModalToast(): ReactNode {
  const toast = use(CurrentToastContext);
  const [toastAtMount] = useState(toast);
  return toast && toast !== toastAtMount && <ToastBanner toast={toast} />;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
      {toast && <ToastBanner toast={toast} />}
    </SetToastContext>
  );
}

const styles = StyleSheet.create({
  // The top margin keeps the header's buttons reachable.
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    marginTop: 60,
    borderRadius: RADIUS.control,
    boxShadow: '0 6px 20px #00000033',
  },
});
