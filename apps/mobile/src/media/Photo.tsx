import type { PhotoSize } from '@scenic/core/media/contract';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../api/connection';
import { sessionHeaders } from '../api/send';
import { serverUrl } from '../api/serverUrl';
import { Icon } from '../ui/Icon';

/** Fills its parent. A phone caches it in memory only, so that it does not outlast a membership. */
export function Photo({ photoKey, size }: { photoKey: string; size: PhotoSize }): ReactNode {
  const isOnline = useIsOnline();
  const [failedWhile, setFailedWhile] = useState<{ isOnline: boolean }>();
  const source = useMemo(
    () => ({ uri: `${serverUrl}/media/${photoKey}?size=${size}`, headers: sessionHeaders() }),
    [photoKey, size],
  );
  // A change of connection is the moment to try again.
  if (failedWhile && failedWhile.isOnline !== isOnline) setFailedWhile(undefined);
  if (failedWhile) {
    return (
      <View style={styles.missing}>
        <Icon icon={ImageOff} color="inkSoft" size={28} />
      </View>
    );
  }
  return (
    <Image
      source={source}
      alt=""
      cachePolicy="memory"
      contentFit={size === 'full' ? 'contain' : 'cover'}
      style={StyleSheet.absoluteFill}
      onError={() => setFailedWhile({ isOnline })}
    />
  );
}

const styles = StyleSheet.create({
  missing: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
