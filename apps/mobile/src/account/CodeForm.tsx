import { valibotResolver } from '@hookform/resolvers/valibot';
import { CODE_LIFETIME_MIN, SignInCodeSchema } from '@scenic/core/accounts/signIn';
import { useMutation } from '@tanstack/react-query';
import Terminal from 'lucide-react-native/icons/terminal';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { failureOf } from '../api/failure';
import { Banner } from '../ui/Banner';
import { Button, ButtonRow } from '../ui/Button';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { toast } from '../ui/toast';
import { signIn } from './session';
import { SignInFailure } from './SignInFailure';
import { type SentCode, useSendCode } from './useSendCode';

const resolver = valibotResolver(v.object({ code: SignInCodeSchema }));

export function CodeForm({ sent, onChangeAddress }: { sent: SentCode; onChangeAddress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, reset } = useForm({ resolver, defaultValues: { code: '' } });
  const verify = useMutation({
    mutationFn: (code: string) => signIn(sent.email, code),
    onError: (error) => failureOf(error) === 'WRONG_CODE' && setError('code', { type: 'wrong' }),
  });
  const resend = useSendCode(() => {
    reset();
    verify.reset();
    toast(t('account.code.resent'));
  });

  // A code works once, so a tap on the button must not race the check that the last digit started.
  const submit = handleSubmit(({ code }) => verify.isPending || verify.mutate(code));
  const isWrong = verify.isError && failureOf(verify.error) === 'WRONG_CODE';
  return (
    <>
      {sent.delivery === 'terminal' ? (
        <Banner icon={Terminal} color="water" text={t('account.code.inTerminal', { email: sent.email })} />
      ) : (
        <Text>{t('account.code.sent', { email: sent.email, minutes: CODE_LIFETIME_MIN })}</Text>
      )}
      <TextField
        control={control}
        name="code"
        label={t('account.code.label')}
        errorText={t(isWrong ? 'account.code.wrong' : 'account.code.error')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={(text) => v.is(SignInCodeSchema, text) && void submit()}
        onSubmitEditing={() => void submit()}
      />
      {verify.isError && !isWrong ? (
        <SignInFailure error={verify.error} onRetry={submit} />
      ) : (
        <Button kind="primary" label={t('account.signIn')} busy={verify.isPending} onPress={submit} />
      )}
      {resend.error && <SignInFailure error={resend.error} onRetry={() => resend.mutate(sent.email)} />}
      <ButtonRow>
        <Button
          kind="link"
          fill
          label={t('account.code.resend')}
          busy={resend.isPending}
          onPress={() => resend.mutate(sent.email)}
        />
        <Button kind="link" fill label={t('account.code.otherAddress')} onPress={onChangeAddress} />
      </ButtonRow>
    </>
  );
}
