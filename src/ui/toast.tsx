import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import type { Action } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStylesHook, RADIUS, SPACING, TOUCH_TARGET_SIZE } from './theme';
import { Touchable } from './touchable';

const TOAST_DURATION_MS = 5_000;

interface Toast {
  message: string;
  action?: Action;
}

type ShowToast = (toast: Toast | null) => void;

const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function createUndoToast(message: string, onUndo: () => void): Toast {
  return { message, action: { label: 'Undo', onPress: onUndo } };
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions. Android and browsers announce the `aria-live` view in `ToastOutlet`.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** Returns a function that replaces the current toast. Passing null hides it. */
export function useToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider.');
  return showToast;
}

/** Renders the current toast. */
export function ToastOutlet(): ReactNode {
  const styles = useStyles();
  const toast = use(CurrentToastContext);
  const showToast = useToast();

  function handleActionPress(): void {
    showToast(null);
    toast?.action?.onPress();
  }

  return (
    <Column role="status" aria-live="polite" style={styles.outlet}>
      {toast && (
        <Row testID="toast" style={styles.toast}>
          <View style={styles.message}>
            <Text color="background">{toast.message}</Text>
          </View>
          {toast.action && (
            <Touchable label={toast.action.label} onPress={handleActionPress} style={styles.action}>
              <Text variant="strong" color="background" align="right">
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  outlet: { pointerEvents: 'box-none' },
  toast: {
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.notice,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  action: { maxWidth: '55%', paddingHorizontal: SPACING.lg },
}));
