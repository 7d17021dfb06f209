import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';
import { IconButton } from './IconButton';

interface DeleteButtonProps {
  title: string;
  /** What goes with it. */
  text: string;
  change: { mutate: () => void; isPending: boolean };
}

/** A bin that asks first. */
export function DeleteButton({ title, text, change }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton icon={Trash2} color="inkSoft" label={title} busy={change.isPending} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title={title}
          text={text}
          action={t('common.delete')}
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            change.mutate();
          }}
        />
      )}
    </>
  );
}
