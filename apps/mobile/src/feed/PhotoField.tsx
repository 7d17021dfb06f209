import { MAX_PHOTOS } from '@scenic/core/feed/contract';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalPhoto } from '../media/photoFileTypes';
import { type PhotoSource, pickPhotos } from '../media/pickPhotos';
import { radius, space } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { Button, ButtonRow } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';

interface PhotoFieldProps {
  photos: LocalPhoto[];
  onChange: (change: (photos: LocalPhoto[]) => LocalPhoto[]) => void;
}

export const PICKING_PHOTOS = ['pickPhotos'];

export function PhotoField({ photos, onChange }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const room = MAX_PHOTOS - photos.length;
  const pick = useMutation({
    mutationKey: PICKING_PHOTOS,
    gcTime: 0,
    mutationFn: (source: PhotoSource) => pickPhotos(source, room),
    onSuccess: (picked) => onChange((before) => [...before, ...picked.photos].slice(0, MAX_PHOTOS)),
  });
  const problem = pick.error ? 'unreadable' : pick.data?.problem;
  const button = (source: PhotoSource) => ({
    fill: true,
    label: t(`feed.compose.${source}`),
    busy: pick.isPending && pick.variables === source,
    onPress: () => pick.mutate(source),
  });
  const [library, camera] = [button('library'), button('camera')];
  return (
    <Section title={t('feed.compose.photos', { at: photos.length, of: MAX_PHOTOS })} gap={space.md}>
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.map(({ id, uri }, index) => (
            <View key={id} style={styles.cell}>
              <Image source={uri} alt="" style={styles.photo} />
              <IconButton
                kind="floating"
                icon={X}
                label={t('feed.compose.removePhoto', { at: index + 1 })}
                style={styles.remove}
                onPress={() => onChange((before) => before.filter((photo) => photo.id !== id))}
              />
            </View>
          ))}
        </View>
      )}
      {problem && (
        <Banner icon={ImageOff} text={t(`feed.compose.${problem}`, { max: MAX_PHOTOS })} onDismiss={pick.reset} />
      )}
      {room > 0 && (
        <ButtonRow>
          <Button icon={Images} {...library} />
          {problem !== 'cameraRefused' && <Button icon={Camera} {...camera} />}
        </ButtonRow>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { width: '33.33%', aspectRatio: 1, padding: 2 },
  photo: { flex: 1, borderRadius: radius.plate },
  remove: { position: 'absolute', top: 2, right: 2 },
});
