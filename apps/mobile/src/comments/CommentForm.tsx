import { valibotResolver } from '@hookform/resolvers/valibot';
import { COMMENT_LENGTH, type CommentTarget, CommentTextSchema } from '@scenic/core/comments/contract';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { whenSignedIn } from '../account/welcomeFlow';
import { api, queries } from '../api/client';
import { useChange } from '../api/useChange';
import { Button } from '../ui/Button';
import { FailureBanner } from '../ui/FailureBanner';
import { TextField } from '../ui/TextField';

const resolver = valibotResolver(v.object({ text: CommentTextSchema }));

export function CommentForm({ target }: { target: CommentTarget }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { text: '' } });
  const hasText = useWatch({ control, name: 'text' }) !== '';
  // The id stays until the comment is known to have arrived, so sending it again cannot double it.
  const [id, setId] = useState(randomUUID);
  const add = useChange({
    send: (text: string) => api.comments.add({ id, ...target, text }),
    outdates: [queries.comments.key()],
    showsFailure: true,
    onDone() {
      reset();
      setId(randomUUID());
    },
  });
  const submit = handleSubmit(({ text }) => whenSignedIn(() => add.mutate(text)));
  return (
    <>
      <TextField
        control={control}
        name="text"
        multiline
        label={t('comments.write')}
        placeholder={t('comments.placeholder')}
        errorText={t('common.lengthError', COMMENT_LENGTH)}
      />
      <FailureBanner error={add.error} />
      {hasText && <Button label={t('comments.send')} busy={add.isPending} onPress={submit} />}
    </>
  );
}
