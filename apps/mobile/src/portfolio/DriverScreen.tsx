import type { RouteProp } from '@react-navigation/native';
import type { Driver } from '@scenic/core/portfolio/contract';
import { useQuery } from '@tanstack/react-query';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../account/accountStore';
import { queries } from '../api/client';
import { failureOf } from '../api/failure';
import { RouteCard } from '../discover/RouteCard';
import { PostsBy } from '../feed/PostsBy';
import { useFormat } from '../i18n/i18n';
import { ReportMenu } from '../moderation/ReportMenu';
import type { StackParams } from '../shell/screens';
import { space } from '../theme/tokens';
import { Figures } from '../ui/Figures';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

function Shared({ id, standing, routes }: Driver): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const profile = useProfile();
  return (
    <>
      {standing && (
        <Figures
          figures={[
            { label: t('portfolio.points'), value: format.number(standing.points) },
            { label: t('compete.board.country'), value: format.country(standing.country) },
          ]}
        />
      )}
      <Section
        title={t('portfolio.publicRoutes')}
        hint={routes.length === 0 ? t('portfolio.noPublicRoutes') : undefined}
      >
        <View style={styles.cards}>
          {routes.map((route) => (
            <RouteCard key={route.id} route={route} />
          ))}
        </View>
      </Section>
      {profile && (
        <Section title={t('portfolio.posts')}>
          <PostsBy authorId={id} />
        </Section>
      )}
      <Text variant="small" face="italic" color="inkSoft">
        {t('portfolio.privateDrives')}
      </Text>
    </>
  );
}

export function DriverScreen({ route }: { route: RouteProp<StackParams, 'Driver'> }): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(queries.portfolio.driver.queryOptions({ input: { id: route.params.userId } }));
  const isGone = ['NOT_FOUND', 'BAD_REQUEST'].includes(failureOf(query.error));
  const driver = isGone ? undefined : query.data;
  return (
    <Screen
      title={driver?.displayName ?? t('common.tabs.profile')}
      actions={driver && <ReportMenu targetType="user" targetId={driver.id} author={driver} />}
    >
      {isGone ? (
        <Notice icon={UserRoundX} title={t('common.refused.gone')} />
      ) : (
        <Loaded query={query}>{(shared) => <Shared {...shared} />}</Loaded>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { marginHorizontal: -space.lg } });
