import { StackActions, useNavigation } from '@react-navigation/native';
import type { RouteDetail } from '@scenic/core/routes/route';
import { useQueryClient } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, queries } from '../api/client';
import { useChange } from '../api/useChange';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { NameSheet } from './NameSheet';
import { PublishSheet } from './PublishSheet';
import { LIBRARY, useTies } from './useTies';

/** What only the owner of a saved route can do with it. */
export function OwnerRows({ route }: { route: RouteDetail }): ReactNode {
  const { id } = route;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const mine = useTies(id)?.mine;
  const [asking, setAsking] = useState<'name' | 'publish' | 'unpublish' | 'delete'>();
  const stopAsking = () => setAsking(undefined);

  const rename = useChange({
    send: (name: string) => api.library.rename({ id, name }),
    outdates: [...LIBRARY, queries.routes.get.key()],
    showsFailure: true,
    onDone: stopAsking,
  });
  const unpublish = useChange({
    send: () => api.library.unpublish({ id }),
    outdates: [...LIBRARY, queries.routes.get.key()],
  });
  const remove = useChange({
    async send() {
      await api.library.delete({ id });
      navigation.goBack();
      queryClient.removeQueries({ queryKey: queries.routes.get.key({ input: { id } }) });
    },
    outdates: LIBRARY,
  });

  if (!mine) return null;
  const { originId, publicId } = mine;
  return (
    <Section title={t('library.yours')}>
      <ListRow icon={Pencil} title={t('library.rename')} onPress={() => setAsking('name')} />
      {!originId && !publicId && (
        <ListRow
          icon={Globe}
          title={t('library.publish.title')}
          subtitle={t('library.publish.row')}
          onPress={() => setAsking('publish')}
        />
      )}
      {publicId && (
        <>
          <ListRow
            opens
            icon={Globe}
            title={t('library.seePublic')}
            onPress={() => navigation.dispatch(StackActions.push('Route', { id: publicId }))}
          />
          <ListRow icon={Lock} title={t('library.unpublish.title')} onPress={() => setAsking('unpublish')} />
        </>
      )}
      <ListRow icon={Trash2} iconColor="accent" title={t('library.delete.row')} onPress={() => setAsking('delete')} />

      {asking === 'name' && (
        <NameSheet
          title={t('library.rename')}
          initial={route.name}
          action={t('common.save')}
          change={rename}
          onClose={stopAsking}
        />
      )}
      {asking === 'publish' && <PublishSheet route={route} onClose={stopAsking} />}
      {(asking === 'unpublish' || asking === 'delete') && (
        <ConfirmDialog
          title={t(`library.${asking}.title`)}
          text={t(`library.${asking}.text`)}
          action={t(`library.${asking}.confirm`)}
          onCancel={stopAsking}
          onConfirm={() => {
            stopAsking();
            (asking === 'delete' ? remove : unpublish).mutate();
          }}
        />
      )}
    </Section>
  );
}
