import { ROUTE_NAME_LENGTH, RouteNameSchema } from '@scenic/core/routes/route';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptSheet } from '../ui/PromptSheet';

type NameSheetProps = Omit<ComponentProps<typeof PromptSheet>, 'label' | 'schema' | 'length'>;

export function NameSheet({ initial, ...props }: NameSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PromptSheet
      {...props}
      label={t('library.name')}
      initial={initial?.slice(0, ROUTE_NAME_LENGTH.max)}
      schema={RouteNameSchema}
      length={ROUTE_NAME_LENGTH}
    />
  );
}
