import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/theme';
import { size, space } from '../theme/tokens';
import { Footer, useBottomInset } from './Footer';
import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';

export function BackButton({ kind }: Pick<IconButtonProps, 'kind'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon={ArrowLeft} label={t('common.back')} kind={kind} onPress={navigation.goBack} />;
}

interface ScreenProps {
  title: string;
  /** A tab has a large title and no way back. */
  isTab?: boolean;
  actions?: ReactNode;
  footer?: ReactNode;
  /** False when the content brings its own scrolling and margins. */
  scrolls?: boolean;
  children: ReactNode;
}

/** A page without a map: a header, and content that scrolls clear of the keyboard. */
export function Screen({ title, isTab, actions, footer, scrolls = true, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.page, styles.header, isTab && styles.tabHeader]}>
        {!isTab && <BackButton />}
        <Text role="heading" variant={isTab ? 'display' : 'title'} style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {scrolls ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.page, styles.content, { paddingBottom: space.xxl + (footer ? 0 : bottom) }]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && (
        <View style={styles.page}>
          <Footer>{footer}</Footer>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  page: { width: '100%', maxWidth: size.page, alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.xs, paddingVertical: space.sm },
  tabHeader: { paddingLeft: space.lg, paddingTop: space.xl },
  title: { flex: 1 },
  content: { gap: space.xl, paddingHorizontal: space.lg, paddingTop: space.sm },
}));
