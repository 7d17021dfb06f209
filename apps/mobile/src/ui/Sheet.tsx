import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useIsWide } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays above what scrolls, such as a search field. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Takes the whole height, so that it does not jump as its content changes. */
  tall?: boolean;
  /** Glove-sized, for use while driving. */
  large?: boolean;
  children: ReactNode;
}

/** A modal sheet, open for as long as it is rendered. On a wide screen it is a dialog. */
export function Sheet({ title, onClose, header, footer, tall, large, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* A sheet covers the tab bar, so its footer must clear the home bar by itself. */}
      <BottomTabBarHeightContext value={undefined}>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <View style={[styles.stage, isWide && styles.wideStage, { paddingTop: top + space.xl }]}>
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
            <View style={[styles.sheet, isWide && styles.dialog, tall && styles.tall]}>
              <View style={styles.titleRow}>
                <Text role="heading" variant="title" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon={X} label={t('common.close')} large={large} onPress={onClose} />
              </View>
              {header && <View style={styles.header}>{header}</View>}
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, { paddingBottom: space.lg + (footer ? 0 : bottom) }]}
              >
                {children}
              </ScrollView>
              {footer && <Footer>{footer}</Footer>}
            </View>
          </View>
        </KeyboardAvoidingView>
      </BottomTabBarHeightContext>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  wideStage: { justifyContent: 'center', paddingBottom: space.xl },
  sheet: {
    width: '100%',
    maxWidth: size.page,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  dialog: { maxWidth: 480, maxHeight: 760, borderRadius: radius.sheet },
  tall: { flexGrow: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingTop: space.md,
    paddingLeft: space.lg,
  },
  title: { flex: 1 },
  header: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  content: { gap: space.lg, paddingHorizontal: space.lg },
}));
