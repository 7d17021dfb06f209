import type { RouteDetail } from '@scenic/core/routes/route';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/i18n';
import { space } from '../theme/tokens';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { FactLine } from './FactLine';

export function RouteAbout({ route: { description, season, roadTypes } }: { route: RouteDetail }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!description && !season) return null;
  return (
    <Section title={t('route.about')} gap={space.sm}>
      {!!description && <Text selectable>{description}</Text>}
      {roadTypes.length > 0 && (
        <Text variant="small" face="italic" color="inkSoft">
          {roadTypes.map((type) => t(`common.roadType.${type}`)).join(' · ')}
        </Text>
      )}
      {season && (
        <FactLine
          icon={CalendarDays}
          color="caution"
          text={t('route.season', { from: format.month(season.fromMonth), to: format.month(season.toMonth) })}
        />
      )}
    </Section>
  );
}
