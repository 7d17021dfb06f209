import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { radius } from '../theme/tokens';
import { Touchable } from '../ui/Touchable';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

/** Which photos share a row, by how many there are. */
const ROWS = [
  [[0]],
  [[0, 1]],
  [[0], [1, 2]],
  [[0], [1, 2, 3]],
  [
    [0, 1],
    [2, 3, 4],
  ],
  [
    [0, 1, 2],
    [3, 4, 5],
  ],
];

/** A lone photo keeps its shape within these, so that no post takes over the screen. */
const LONE_ASPECT = { min: 0.8, max: 2.2 };

export function PhotoMosaic({ photoKeys, aspect }: { photoKeys: string[]; aspect: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [opened, setOpened] = useState<number>();
  const topAspect = photoKeys.length === 1 ? Math.min(LONE_ASPECT.max, Math.max(LONE_ASPECT.min, aspect)) : 1.6;
  return (
    <View style={styles.plate}>
      {ROWS[photoKeys.length - 1].map((row) => (
        <View key={row[0]} style={[styles.row, { aspectRatio: row.length === 1 ? topAspect : row.length }]}>
          {row.map((index) => (
            <Touchable
              key={index}
              feedback="dim"
              aria-label={t('feed.photo', { at: index + 1, of: photoKeys.length })}
              style={styles.cell}
              onPress={() => setOpened(index)}
            >
              <Photo photoKey={photoKeys[index]} size="feed" />
            </Touchable>
          ))}
        </View>
      ))}
      {opened !== undefined && (
        <PhotoViewer photoKeys={photoKeys} first={opened} onClose={() => setOpened(undefined)} />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  plate: { gap: 2, overflow: 'hidden', borderRadius: radius.plate },
  row: { width: '100%', flexDirection: 'row', gap: 2 },
  cell: { flex: 1, backgroundColor: colors.wash },
}));
