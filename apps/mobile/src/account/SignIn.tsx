import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import type { SentCode } from './useSendCode';
import { WelcomeArt } from './WelcomeArt';

interface SignInProps {
  reason: 'start' | 'expiry' | 'action';
  onSkip: () => void;
}

export function SignIn({ reason, onSkip }: SignInProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [email, setEmail] = useState('');
  const [sent, setSent] = useState<SentCode>();

  function editAddress() {
    setEmail(sent?.email ?? '');
    setSent(undefined);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.page, { paddingTop: top + space.lg, paddingBottom: bottom + space.lg }]}
      >
        <View style={styles.plate}>
          <WelcomeArt />
        </View>
        <View style={styles.words}>
          <Text variant="legend" color="accent">
            {t('account.product')}
          </Text>
          <Text role="heading" variant="display">
            {t(sent ? 'account.code.title' : `account.welcome.${reason}.title`)}
          </Text>
          {!sent && <Text color="inkSoft">{t(`account.welcome.${reason}.text`)}</Text>}
        </View>
        {sent ? (
          <CodeForm sent={sent} onChangeAddress={editAddress} />
        ) : (
          <>
            <EmailForm email={email} onSent={setSent} />
            <Button label={t(reason === 'start' ? 'account.lookAround' : 'account.notNow')} onPress={onSkip} />
          </>
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.column + 2 * space.xxl,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  plate: {
    flexGrow: 1,
    minHeight: 130,
    maxHeight: 360,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.plate,
    backgroundColor: colors.sheet,
  },
  words: { gap: space.sm, paddingVertical: space.sm },
}));
