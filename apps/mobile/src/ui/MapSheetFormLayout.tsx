import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { MapSheetLayout, type MapSheetLayoutProps } from './MapSheetLayout';

function useIsTyping(): boolean {
  const [isTyping, setTyping] = useState(false);
  useEffect(() => {
    const shown = Keyboard.addListener(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', () =>
      setTyping(true),
    );
    const hidden = Keyboard.addListener('keyboardDidHide', () => setTyping(false));
    return () => {
      shown.remove();
      hidden.remove();
    };
  }, []);
  return isTyping;
}

/** For a sheet with a field in its body. A phone's keyboard would cover it, so it rises and ends above the keyboard. */
export function MapSheetFormLayout({ stop, ...props }: MapSheetLayoutProps): ReactNode {
  const isTyping = useIsTyping();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <MapSheetLayout {...props} stop={isTyping ? 'full' : stop} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
