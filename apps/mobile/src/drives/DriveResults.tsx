import type { Drive } from '@scenic/core/drives/contract';
import { localDate, STREAK_DRIVE_KM } from '@scenic/core/drives/streak';
import Info from 'lucide-react-native/icons/info';
import Mountain from 'lucide-react-native/icons/mountain';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getTimeZone } from 'react-native-localize';
import { useProfile } from '../account/accountStore';
import { challengeTitle } from '../compete/challenges/wording';
import { useFormat } from '../i18n/i18n';
import { BadgeRow } from '../portfolio/BadgeRow';
import { Banner } from '../ui/Banner';
import { Figures } from '../ui/Figures';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { DriveActions } from './DriveActions';

/** What the server made of a drive, and what can be done with it. */
export function DriveResults({ drive }: { drive: Drive }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const profile = useProfile();
  if (drive.status === 'abandoned') return <Banner icon={Info} color="inkSoft" text={t('drive.summary.tooShort')} />;
  const { earned, passes, ascentM } = drive;
  const isLatestDay = profile?.lastDriveDate === localDate(Date.parse(drive.startedAt), getTimeZone());
  const showsStreak = isLatestDay && profile.streakDays > 0 && drive.distanceKm >= STREAK_DRIVE_KM;
  return (
    <>
      <Section title={t('drives.earned')}>
        <Figures
          figures={[
            { label: t('portfolio.points'), value: `+${format.number(earned.points)}` },
            ...(showsStreak
              ? [{ label: t('portfolio.streak'), value: t('portfolio.days', { count: profile.streakDays }) }]
              : []),
            {
              label: t('common.figure.ascent'),
              value: ascentM === null ? t('common.unknown') : format.height(ascentM),
            },
          ]}
        />
        {earned.badges.map((id) => (
          <BadgeRow key={id} id={id} isEarned />
        ))}
        {earned.challenges.map((challenge) => (
          <ListRow
            key={challenge.id}
            icon={Trophy}
            iconColor="scenic"
            title={challengeTitle(challenge, t, format)}
            subtitle={t('compete.challenge.completed')}
            value={`+${format.number(challenge.points)}`}
          />
        ))}
      </Section>
      {passes.length > 0 && (
        <Section title={t('drives.passesCrossed')}>
          {passes.map(({ key, name, elevationM }) => (
            <ListRow
              key={key}
              icon={Mountain}
              title={name}
              value={elevationM === null ? undefined : format.height(elevationM)}
            />
          ))}
        </Section>
      )}
      <DriveActions drive={drive} />
    </>
  );
}
