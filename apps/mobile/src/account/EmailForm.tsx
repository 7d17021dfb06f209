import { valibotResolver } from '@hookform/resolvers/valibot';
import { EmailSchema } from '@scenic/core/accounts/signIn';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { TermsLink } from '../moderation/TermsLink';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { SignInFailure } from './SignInFailure';
import { type SentCode, useSendCode } from './useSendCode';

const resolver = valibotResolver(v.object({ email: EmailSchema }));

export function EmailForm({ email, onSent }: { email: string; onSent: (sent: SentCode) => void }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email } });
  const sendCode = useSendCode(onSent);
  const submit = handleSubmit((typed) => sendCode.mutate(typed.email));
  return (
    <>
      <TextField
        control={control}
        name="email"
        label={t('account.email.label')}
        hint={t('account.email.hint')}
        errorText={t('account.email.error')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      {sendCode.error ? (
        <SignInFailure error={sendCode.error} onRetry={submit} />
      ) : (
        <Button kind="primary" label={t('account.email.send')} busy={sendCode.isPending} onPress={submit} />
      )}
      <TermsLink />
    </>
  );
}
