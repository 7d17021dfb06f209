import type { Challenge } from '@scenic/core/compete/challenges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/i18n';
import { ContestRow } from '../ContestRow';
import { amountOf, challengeTitle, endOf } from './wording';

export function ChallengeRow({ challenge, onPress }: { challenge: Challenge; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { type, value, target, club, isCompetition, badgeId, points } = challenge;
  const legend = [club?.name, isCompetition && t('compete.challenge.competition'), endOf(challenge, t, format)];
  return (
    <ContestRow
      {...{ badgeId, points, onPress }}
      legend={legend.filter(Boolean).join(' · ')}
      title={challengeTitle(challenge, t, format)}
      share={value / target}
      progress={t('compete.of', {
        value: value > 0 ? amountOf(type, value, format) : 0,
        target: amountOf(type, target, format),
      })}
    />
  );
}
