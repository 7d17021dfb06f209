import { valibotResolver } from '@hookform/resolvers/valibot';
import type { TextLength } from '@scenic/core/api/text';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Button } from './Button';
import { FailureBanner } from './FailureBanner';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface PromptSheetProps {
  title: string;
  label: string;
  hint?: string;
  initial?: string;
  schema: v.GenericSchema<string, string>;
  length: TextLength;
  action: string;
  change: { mutate: (text: string) => void; isPending: boolean; error: unknown };
  onClose: () => void;
  /** Stands above the field. */
  children?: ReactNode;
}

/** Asks for one line of text and sends it. */
export function PromptSheet({
  title,
  label,
  hint,
  initial = '',
  schema,
  length,
  action,
  change,
  onClose,
  children,
}: PromptSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(v.object({ text: schema })),
    defaultValues: { text: initial },
  });
  const submit = handleSubmit(({ text }) => change.isPending || change.mutate(text));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button kind="primary" label={action} busy={change.isPending} onPress={submit} />}
    >
      {children}
      <TextField
        control={control}
        name="text"
        label={label}
        hint={hint}
        errorText={t('common.lengthError', { ...length })}
        autoFocus={!children}
        selectTextOnFocus
        onSubmitEditing={() => void submit()}
      />
      <FailureBanner error={change.error} />
    </Sheet>
  );
}
