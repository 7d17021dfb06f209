import { useNavigation } from '@react-navigation/native';
import type { Rank, Ranking } from '@scenic/core/compete/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { size, space } from '../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface RankingListProps {
  ranking: Ranking;
  scoreText: (score: number) => string;
}

/** The viewer's own row is marked, and follows the others if it is not among them. */
export function RankingList({ ranking: { items, own }, scoreText }: RankingListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOwn = ({ driver }: Rank) => driver.id === own?.driver.id;
  const rows = own && !items.some(isOwn) ? [...items, own] : items;
  return (
    <View>
      {rows.map((row) => (
        <Touchable
          key={row.driver.id}
          role="button"
          style={[styles.row, isOwn(row) && styles.own]}
          onPress={() => navigation.navigate('Driver', { userId: row.driver.id })}
        >
          <Text variant="heading" color={row.rank <= 3 ? 'accent' : 'inkSoft'} centered style={styles.rank}>
            {row.rank}
          </Text>
          <Text face={isOwn(row) ? 'semibold' : undefined} style={styles.name}>
            {isOwn(row) ? t('compete.board.you', { name: row.driver.displayName }) : row.driver.displayName}
          </Text>
          <Text color="inkSoft">{scoreText(row.score)}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: size.target + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  own: { backgroundColor: colors.wash },
  rank: { minWidth: 40 },
  name: { flex: 1 },
}));
