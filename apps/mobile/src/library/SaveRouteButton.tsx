import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { whenSignedIn } from '../account/welcomeFlow';
import { api } from '../api/client';
import { useChange } from '../api/useChange';
import { useSettings } from '../settings/settingsStore';
import { IconButton } from '../ui/IconButton';
import { toast } from '../ui/toast';
import { LIBRARY, useTies } from './useTies';

export function SaveRouteButton({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ties = useTies(id);
  const tellSaved = (saved: { id: string }) =>
    toast(t('library.saved'), { label: t('library.open'), onPress: () => navigation.navigate('Route', saved) });
  const save = useChange({
    send: () => api.library.save({ id, language: useSettings.getState().language }),
    outdates: LIBRARY,
    onDone: tellSaved,
  });

  if (ties?.mine) return null;
  const savedId = ties?.savedId;
  return savedId ? (
    <IconButton
      kind="floating"
      icon={BookmarkCheck}
      color="accent"
      label={t('library.saved')}
      onPress={() => tellSaved({ id: savedId })}
    />
  ) : (
    <IconButton
      kind="floating"
      icon={Bookmark}
      label={t('common.save')}
      busy={save.isPending}
      onPress={() => whenSignedIn(save.mutate)}
    />
  );
}
