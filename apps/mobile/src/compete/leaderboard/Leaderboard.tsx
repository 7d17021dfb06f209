import { useNavigation } from '@react-navigation/native';
import type { LeaderboardQuery } from '@scenic/core/compete/contract';
import type { Profile } from '@scenic/core/profile/profile';
import { useQuery } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../account/accountStore';
import { queries } from '../../api/client';
import { useFormat } from '../../i18n/i18n';
import { space } from '../../theme/tokens';
import { Chip } from '../../ui/Chip';
import { Figures } from '../../ui/Figures';
import { Loaded } from '../../ui/Loaded';
import { Notice } from '../../ui/Notice';
import type { Option } from '../../ui/option';
import { Text } from '../../ui/Text';
import { RankingList } from '../RankingList';

interface ChipChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function ChipChoice<Value extends string>({ options, value, onChange }: ChipChoiceProps<Value>): ReactNode {
  return (
    <View style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

function Board({ choice, profile }: { choice: LeaderboardQuery; profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  // The board follows from the profile that the server has, so it is fetched again once a change has reached it.
  const isInStep = useAccount(({ unsent }) => Object.keys(unsent).length === 0);
  const options = queries.leaderboard.queryOptions({ input: choice });
  const query = useQuery({
    ...options,
    queryKey: [...options.queryKey, profile[choice.scope], profile.onLeaderboards, isInStep],
  });
  return (
    <Loaded query={query}>
      {({ updatedAt, ...ranking }) => (
        <>
          {ranking.own && (
            <Figures
              figures={[
                { label: t('compete.board.rank'), value: format.number(ranking.own.rank) },
                { label: t('portfolio.points'), value: format.number(ranking.own.score) },
              ]}
            />
          )}
          {ranking.items.length > 0 ? (
            <RankingList ranking={ranking} scoreText={(score) => format.number(score)} />
          ) : (
            <Notice icon={Trophy} title={t('compete.board.none')} text={t('compete.board.noneText')} />
          )}
          <Text variant="small" face="italic" color="inkSoft">
            {[
              !profile.onLeaderboards && t('compete.board.left'),
              updatedAt && t('compete.board.updated', { time: format.time(Date.parse(updatedAt)) }),
              t('compete.board.hint'),
            ]
              .filter(Boolean)
              .join(' ')}
          </Text>
        </>
      )}
    </Loaded>
  );
}

export function Leaderboard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [choice, setChoice] = useState<LeaderboardQuery>({ scope: 'country', period: 'week' });
  const country = profile.country ? format.country(profile.country) : t('compete.board.country');
  const scopes = [
    { value: 'country', label: country },
    { value: 'region', label: t('compete.board.region') },
  ] as const;
  const periods = (['week', 'allTime'] as const).map((value) => ({ value, label: t(`compete.board.${value}`) }));
  const settings = { label: t('settings.title'), onPress: () => navigation.navigate('Settings') };
  return (
    <>
      <View style={styles.choices}>
        <ChipChoice options={scopes} value={choice.scope} onChange={(scope) => setChoice({ ...choice, scope })} />
        <ChipChoice options={periods} value={choice.period} onChange={(period) => setChoice({ ...choice, period })} />
      </View>
      {profile[choice.scope] ? (
        <Board choice={choice} profile={profile} />
      ) : (
        <Notice
          icon={MapPin}
          title={t('compete.board.noHome')}
          text={t('compete.board.noHomeText')}
          action={settings}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
});
