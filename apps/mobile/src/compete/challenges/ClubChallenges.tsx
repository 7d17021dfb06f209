import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../account/accountStore';
import { queries } from '../../api/client';
import { space } from '../../theme/tokens';
import { Section } from '../../ui/Section';
import { ChallengeRow } from './ChallengeRow';
import { NewChallengeButton } from './NewChallengeButton';

export function ClubChallenges({ clubId }: { clubId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useProfile()?.id;
  const { data: club } = useQuery(queries.clubs.get.queryOptions({ input: { clubId } }));
  const { data } = useQuery(queries.challenges.list.queryOptions({ staleTime: 0 }));
  const challenges = data?.items.filter((challenge) => challenge.club?.id === clubId) ?? [];
  const isOwner = club !== undefined && club.ownerId === userId;
  if (challenges.length === 0 && !isOwner) return null;
  return (
    <Section title={t('compete.tabs.challenges')} gap={space.sm}>
      {challenges.map((challenge) => (
        <ChallengeRow
          key={challenge.id}
          challenge={{ ...challenge, club: null }}
          onPress={() => navigation.navigate('Challenge', { id: challenge.id })}
        />
      ))}
      {isOwner && <NewChallengeButton clubId={clubId} />}
    </Section>
  );
}
