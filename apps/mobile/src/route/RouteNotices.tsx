import type { Directions, Notice, Span } from '@scenic/core/routing/directions';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Coins from 'lucide-react-native/icons/coins';
import Construction from 'lucide-react-native/icons/construction';
import Fuel from 'lucide-react-native/icons/fuel';
import Info from 'lucide-react-native/icons/info';
import RouteOff from 'lucide-react-native/icons/route-off';
import Ship from 'lucide-react-native/icons/ship';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/i18n';
import { useSettings } from '../settings/settingsStore';
import { space } from '../theme/tokens';
import type { Glyph } from '../ui/Icon';
import { Section } from '../ui/Section';
import { type Fact, FactLine } from './FactLine';
import { noticeText } from './noticeText';

const ICONS: Record<Notice['type'], Glyph> = {
  toll: Coins,
  ferry: Ship,
  motorway: Info,
  unpaved: Construction,
  private: CircleSlash,
  destinationOnly: CircleSlash,
  unavoidable: TriangleAlert,
  fuelGap: Fuel,
  closureAvoided: RouteOff,
  closureOnRoute: TriangleAlert,
};

export function RouteNotices({
  directions: { notices, unmatched = [], gaps = [] },
}: {
  directions: Directions;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isElectric = useSettings((settings) => settings.fuelType === 'electric');

  const ofSpans = (kind: 'unmatched' | 'gaps', spans: Span[]): Fact[] => {
    const distance = format.distance(spans.reduce((sum, { fromM, toM }) => sum + toM - fromM, 0));
    return spans.length === 0
      ? []
      : [{ icon: RouteOff, color: 'caution', text: t(`route.notice.${kind}`, { count: spans.length, distance }) }];
  };
  const facts = [
    ...ofSpans('unmatched', unmatched),
    ...ofSpans('gaps', gaps),
    ...notices
      .filter(({ type }) => !(isElectric && type === 'fuelGap'))
      .map((notice): Fact => ({ icon: ICONS[notice.type], color: 'caution', text: noticeText(notice, t, format) })),
  ];

  if (facts.length === 0) return null;
  return (
    <Section title={t('route.notices')} gap={space.sm}>
      {facts.map((fact, index) => (
        <FactLine key={index} {...fact} />
      ))}
    </Section>
  );
}
