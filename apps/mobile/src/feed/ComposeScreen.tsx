import { valibotResolver } from '@hookform/resolvers/valibot';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { CAPTION_LENGTH, CaptionSchema } from '@scenic/core/feed/contract';
import { ROUTE_NAME_LENGTH, RouteNameSchema } from '@scenic/core/routes/route';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { whenSignedIn } from '../account/welcomeFlow';
import { isOnline } from '../api/connection';
import { photoFiles } from '../media/photoFiles';
import { outbox } from '../outbox/appOutbox';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Screen } from '../ui/Screen';
import { Select } from '../ui/Select';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { toast } from '../ui/toast';
import { type Attachment, useComposerStart } from './openComposer';
import { PhotoField, PICKING_PHOTOS } from './PhotoField';
import { RouteField } from './RouteField';
import { EVERYONE, useAudiences } from './useAudiences';
import { useRoutePreview } from './useRoutePreview';

const FormSchema = v.object({ caption: CaptionSchema, routeName: v.union([v.literal(''), RouteNameSchema]) });

export function ComposeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clubId: startClubId, draft, ...startAttachment } = useComposerStart();
  const [id] = useState(() => draft?.id ?? randomUUID());
  const [photos, setPhotos] = useState(draft?.photos ?? []);
  const [attachment, setAttachment] = useState<Attachment>(startAttachment);
  const [audience, setAudience] = useState(startClubId ?? EVERYONE);
  const [leaving, setLeaving] = useState<NavigationAction>();
  const audiences = useAudiences({ clubId: startClubId, draft });
  const preview = useRoutePreview(attachment);
  const isPicking = useIsMutating({ mutationKey: PICKING_PHOTOS }) > 0;
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(FormSchema),
    defaultValues: { caption: draft?.caption ?? '', routeName: draft?.routeName ?? '' },
  });
  const caption = useWatch({ control, name: 'caption' });

  const publish = useMutation({
    async mutationFn(typed: v.InferOutput<typeof FormSchema>) {
      const { routeId, line, keepStart = false, keepEnd = false } = attachment;
      const club = audiences.find(({ value }) => value === audience && value !== EVERYONE);
      const routeName = (preview.trim && typed.routeName) || undefined;
      await Promise.all(photos.map(photoFiles.keep));
      await outbox.add({
        ...{ type: 'post', id, caption: typed.caption, photoIds: photos.map((photo) => photo.id) },
        ...{ routeId, line, keepStart, keepEnd, routeName },
        clubId: audience === EVERYONE ? null : audience,
        labels: { club: club?.label, route: routeName ?? preview.route?.name },
      });
      toast(t(isOnline() ? 'feed.compose.sending' : 'outbox.whenOnline'));
    },
    onError: () => toast(t('common.keepFailed')),
  });
  const hasWork = caption !== '' || photos.length > 0;
  usePreventRemove(hasWork && !publish.isSuccess, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (publish.isSuccess) navigation.goBack();
  }, [publish.isSuccess, navigation]);

  const isReady = !isPicking && (preview.isWanted ? preview.route !== undefined : photos.length > 0);
  const submit = handleSubmit((typed) => whenSignedIn(() => publish.mutate(typed)));
  return (
    <Screen
      title={t('feed.compose.title')}
      footer={
        <Button
          fill
          kind="primary"
          label={t('feed.compose.publish')}
          disabled={!isReady}
          busy={publish.isPending}
          onPress={submit}
        />
      }
    >
      <Select label={t('feed.compose.audience')} options={audiences} value={audience} onChange={setAudience} />
      <TextField
        control={control}
        name="caption"
        multiline
        label={t('feed.compose.caption')}
        placeholder={t('feed.compose.placeholder')}
        hint={`${caption.length} / ${CAPTION_LENGTH.max}`}
        errorText={t('feed.compose.tooLong', CAPTION_LENGTH)}
      />
      <PhotoField photos={photos} onChange={setPhotos} />
      <RouteField
        attachment={attachment}
        preview={preview}
        onChange={setAttachment}
        nameField={
          <TextField
            control={control}
            name="routeName"
            label={t('library.name')}
            placeholder={preview.route?.name}
            hint={t('library.publish.nameHint')}
            errorText={t('common.lengthError', ROUTE_NAME_LENGTH)}
          />
        }
      />
      {!preview.isWanted && photos.length === 0 && (
        <Text variant="small" face="italic" color="inkSoft">
          {t('feed.compose.needs')}
        </Text>
      )}
      {leaving && (
        <ConfirmDialog
          title={t('feed.compose.leave.title')}
          text={t('feed.compose.leave.text')}
          action={t('outbox.discard')}
          onCancel={() => setLeaving(undefined)}
          onConfirm={() => navigation.dispatch(leaving)}
        />
      )}
    </Screen>
  );
}
