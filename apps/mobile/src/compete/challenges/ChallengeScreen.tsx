import { type RouteProp, useNavigation } from '@react-navigation/native';
import type { Challenge } from '@scenic/core/compete/challenges';
import { useQuery } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../account/accountStore';
import { GuestInvitation } from '../../account/GuestInvitation';
import { api, queries } from '../../api/client';
import { ConfirmedRow } from '../../clubs/ConfirmedRow';
import { ReportOwnerRow } from '../../clubs/ReportOwnerRow';
import { useFormat } from '../../i18n/i18n';
import type { StackParams } from '../../shell/screens';
import { Button } from '../../ui/Button';
import { Loaded } from '../../ui/Loaded';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { RankingList } from '../RankingList';
import { ChallengeRow } from './ChallengeRow';
import { amountOf, goalOf } from './wording';

function Standings({ id, type }: Challenge): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useQuery(queries.challenges.ranking.queryOptions({ input: { id } }));
  return (
    <Section title={t('compete.challenge.ranking')} hint={t('compete.challenge.rankingHint')}>
      <Loaded query={query}>
        {(ranking) =>
          ranking.items.length === 0 ? (
            <Notice icon={Flag} title={t('compete.board.none')} />
          ) : (
            <RankingList ranking={ranking} scoreText={(score) => amountOf(type, score, format)} />
          )
        }
      </Loaded>
    </Section>
  );
}

function Details({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const profile = useProfile();
  const { id, title, type, startsAt, endsAt, club, isCompetition } = challenge;
  const instant = (iso: string) => `${format.date(Date.parse(iso))}, ${format.time(Date.parse(iso))}`;
  return (
    <>
      <ChallengeRow challenge={challenge} />
      <Section title={t('compete.challenge.rules')} hint={`${instant(startsAt)} – ${instant(endsAt)}`}>
        <Text>
          {[title && `${goalOf(challenge, t, format)}.`, t(`compete.rule.${type}`)].filter(Boolean).join(' ')}
        </Text>
      </Section>
      {profile ? isCompetition && <Standings {...challenge} /> : <GuestInvitation />}
      {club && (
        <ReportOwnerRow
          clubId={club.id}
          targetType="challenge"
          targetId={id}
          title={t('moderation.report.challenge')}
        />
      )}
      {club?.isOwn && (
        <ConfirmedRow
          icon={Trash2}
          words={{
            title: t('compete.club.withdraw'),
            text: t('compete.club.withdrawText'),
            action: t('common.delete'),
          }}
          send={() => api.challenges.delete({ id }).then(navigation.goBack)}
          outdates={[queries.challenges.list.key()]}
        />
      )}
    </>
  );
}

export function ChallengeScreen({ route }: { route: RouteProp<StackParams, 'Challenge'> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useQuery(queries.challenges.list.queryOptions());
  const challenge = query.data?.items.find(({ id }) => id === route.params.id);
  const discover = () => navigation.navigate('Tabs', { screen: 'Discover' });
  return (
    <Screen
      title={t(challenge?.isCompetition ? 'compete.challenge.competition' : 'compete.challenge.title')}
      footer={<Button label={t('compete.challenge.findRoad')} onPress={discover} />}
    >
      <Loaded query={query}>
        {() =>
          challenge ? <Details challenge={challenge} /> : <Notice icon={Flag} title={t('common.refused.gone')} />
        }
      </Loaded>
    </Screen>
  );
}
