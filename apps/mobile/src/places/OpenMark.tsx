import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, type TextProps } from '../ui/Text';

/** Nothing where it is not known. */
export function OpenMark({ openNow, variant }: { openNow: boolean | null } & Pick<TextProps, 'variant'>): ReactNode {
  const { t } = useTranslation();
  if (openNow === null) return null;
  return (
    <Text variant={variant} face="semibold" color={openNow ? 'scenic' : 'caution'}>
      {t(openNow ? 'places.open' : 'places.closed')}
    </Text>
  );
}
