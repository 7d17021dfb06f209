import { BADGE_IDS } from '@scenic/core/portfolio/badges';
import type { Portfolio } from '@scenic/core/portfolio/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queries } from '../api/client';
import { Loaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { BadgeRow } from './BadgeRow';

function Badges({ badges, totals }: Portfolio): ReactNode {
  const { t } = useTranslation();
  const ahead = BADGE_IDS.filter((id) => !badges.some((badge) => badge.id === id));
  return (
    <>
      {badges.length > 0 && (
        <Section title={t('drives.earned')}>
          {badges.map(({ id, earnedAt }) => (
            <BadgeRow key={id} id={id} isEarned earnedAt={earnedAt} />
          ))}
        </Section>
      )}
      {ahead.length > 0 && (
        <Section title={t('portfolio.ahead')}>
          {ahead.map((id) => (
            <BadgeRow key={id} id={id} isEarned={false} totals={totals} />
          ))}
        </Section>
      )}
    </>
  );
}

export function BadgesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(queries.portfolio.get.queryOptions());
  return (
    <Screen title={t('portfolio.badges')}>
      <Loaded query={query}>{(portfolio) => <Badges {...portfolio} />}</Loaded>
    </Screen>
  );
}
