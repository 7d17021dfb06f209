import { valibotResolver } from '@hookform/resolvers/valibot';
import { COMMENT_LENGTH, type CommentTarget, CommentTextSchema } from '@scenic/core/comments/contract';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { whenSignedIn } from '../account/welcomeFlow';
import { outbox } from '../outbox/appOutbox';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { toast } from '../ui/toast';

const resolver = valibotResolver(v.object({ text: CommentTextSchema }));

export function CommentForm({ target }: { target: CommentTarget }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { text: '' } });
  const hasText = useWatch({ control, name: 'text' }) !== '';
  // The id stays until the comment is queued, so a double tap cannot double it.
  const [id, setId] = useState(randomUUID);
  const add = useMutation({
    mutationFn: (text: string) => outbox.add({ type: 'comment', id, target, text }),
    onError: () => toast(t('common.keepFailed')),
    onSuccess() {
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
        placeholder={target.targetType === 'route' ? t('comments.placeholder') : undefined}
        errorText={t('common.lengthError', COMMENT_LENGTH)}
      />
      {hasText && <Button label={t('comments.send')} busy={add.isPending} onPress={submit} />}
    </>
  );
}
