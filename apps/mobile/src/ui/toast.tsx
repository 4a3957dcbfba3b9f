import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './text';
import { FLOATING_SHADOW, radius, space, useColors } from './theme';
import { Touchable } from './touchable';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;
/** Clears the tab bar and the Add button. */
const LIFT = 136;

const ToastContext = createContext<(toast: Toast | null) => void>(() => undefined);

/** Null takes away the one on show. */
export function useToast(): (toast: Toast | null) => void {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <View role="status" style={[styles.area, { bottom: bottom + LIFT }]}>
        {toast && (
          <View style={[styles.toast, { backgroundColor: colors.toast }]}>
            <Text variant="detail" tone="onFill" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable
                onPress={() => {
                  setToast(null);
                  toast.action?.onPress();
                }}
              >
                <Text variant="label" tone="toastAction" centered>
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.group,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: 14 },
});
