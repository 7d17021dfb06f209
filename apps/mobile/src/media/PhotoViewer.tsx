import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Photo } from './Photo';

interface PhotoViewerProps {
  photoKeys: string[];
  first: number;
  onClose: () => void;
}

/** A post's photos, whole and as large as the screen allows. */
export function PhotoViewer({ photoKeys, first, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const pages = useRef<ScrollView>(null);
  const [shown, setShown] = useState(first);
  const turnTo = (index: number, animated = true) => pages.current?.scrollTo({ x: index * width, animated });
  return (
    <Modal statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.bar}>
          <Text variant="legend" color="inkSoft" style={styles.count}>
            {t('feed.photo', { at: shown + 1, of: photoKeys.length })}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          ref={pages}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onContentSizeChange={() => turnTo(shown, false)}
          onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {photoKeys.map((key, index) => (
            <View key={key} style={[styles.page, { width }]}>
              {Math.abs(index - shown) <= 1 && <Photo photoKey={key} size="full" />}
            </View>
          ))}
        </ScrollView>
        {photoKeys.length > 1 && (
          <View style={styles.bar}>
            <IconButton
              icon={ChevronLeft}
              label={t('feed.previousPhoto')}
              disabled={shown === 0}
              onPress={() => turnTo(shown - 1)}
            />
            <IconButton
              icon={ChevronRight}
              label={t('feed.nextPhoto')}
              disabled={shown === photoKeys.length - 1}
              onPress={() => turnTo(shown + 1)}
            />
          </View>
        )}
      </View>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: space.xs },
  count: { paddingLeft: space.md },
  page: { height: '100%' },
}));
