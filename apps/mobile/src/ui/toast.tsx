import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { makeStyles } from '../theme/theme';
import { floatingShadow, radius, size, space } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHOWN_MS = 6000;

interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
}

const useToast = create<{ shown: Toast | null }>(() => ({ shown: null }));
const dismiss = () => useToast.setState({ shown: null });

/** A short message that leaves by itself. A new one takes the place of the last. */
export function toast(text: string, action?: Toast['action']): void {
  useToast.setState({ shown: { text, action } });
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const shown = useToast((state) => state.shown);

  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.text);
    const timer = setTimeout(dismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  const { text, action } = shown;
  return (
    <View style={[styles.place, { top: top + size.target + space.lg }]}>
      <View role="status" style={styles.toast}>
        <Text color="paper" style={styles.text}>
          {text}
        </Text>
        {action && (
          <Touchable
            feedback="dim"
            style={styles.action}
            onPress={() => {
              dismiss();
              action.onPress();
            }}
          >
            <Text variant="legend" color="paper" face="bold">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  place: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.plate,
    backgroundColor: colors.ink,
    ...floatingShadow,
  },
  text: { flexShrink: 1, maxWidth: size.column, paddingVertical: 10 },
  action: { minHeight: size.target, justifyContent: 'center' },
}));
