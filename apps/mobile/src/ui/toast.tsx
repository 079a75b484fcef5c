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

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  const tone = toast?.tone ?? 'accent';
  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeInUp}
          exiting={FadeOut}
          style={[styles.toast, { top: insets.top, pointerEvents: toast.action ? 'auto' : 'none' }]}
        >
          <Notice
            message={toast.message}
            tone={tone}
            icon={tone === 'accent' ? CircleCheck : CircleAlert}
            action={toast.action && { label: toast.action.label, onPress: runAction }}
          />
        </Animated.View>
      )}
    </ToastContext>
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
