import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  text: string;
  /** Names what will happen, such as "Delete". */
  action: string;
  onConfirm: () => void;
  onCancel: () => void;
  large?: boolean;
}

/** A question before something that cannot be undone, open for as long as it is rendered. */
export function ConfirmDialog({ title, text, action, onConfirm, onCancel, large }: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      large={large}
      onClose={onCancel}
      footer={
        <>
          <Button kind="primary" label={action} large={large} onPress={onConfirm} />
          <Button label={t('common.cancel')} large={large} onPress={onCancel} />
        </>
      }
    >
      <Text>{text}</Text>
    </Sheet>
  );
}
