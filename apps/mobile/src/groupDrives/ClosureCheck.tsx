import type { Closures } from '@scenic/core/groupDrives/contract';
import { VEHICLES } from '@scenic/core/routing/options';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Construction from 'lucide-react-native/icons/construction';
import Info from 'lucide-react-native/icons/info';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/i18n';
import { FactLine } from '../route/FactLine';
import { noticeText } from '../route/noticeText';
import { Banner } from '../ui/Banner';

export function ClosureCheck({ closures }: { closures: Closures }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!closures) return <FactLine icon={Info} color="inkSoft" text={t('groupDrives.check.unchecked')} />;
  const closed = VEHICLES.filter((vehicle) => closures[vehicle].length > 0).map((vehicle) => ({
    who: vehicle,
    text: closures[vehicle].map((notice) => noticeText(notice, t, format)).join('\n'),
  }));
  const season = closures.usualSeason;
  if (closed.length === 0 && season) {
    const text = t('route.season', { from: format.month(season.fromMonth), to: format.month(season.toMonth) });
    return <Banner icon={Snowflake} title={t('groupDrives.check.offSeason')} text={text} />;
  }
  if (closed.length === 0) return <FactLine icon={CircleCheck} color="scenic" text={t('groupDrives.check.clear')} />;
  const isSameForAll = closed[0].text === closed.at(1)?.text;
  return (isSameForAll ? [{ ...closed[0], who: 'all' as const }] : closed).map(({ who, text }) => (
    <Banner key={who} icon={Construction} title={t(`groupDrives.check.${who}`)} text={text} />
  ));
}
