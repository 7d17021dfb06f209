import { valibotResolver } from '@hookform/resolvers/valibot';
import { type NavigationAction, StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import {
  DRIVE_NOTE_LENGTH,
  DRIVE_TITLE_LENGTH,
  DriveWordsSchema,
  type GroupDrive,
} from '@scenic/core/groupDrives/contract';
import type { RouteSummary } from '@scenic/core/routes/route';
import { randomUUID } from 'expo-crypto';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';
import { api } from '../api/client';
import { failureOf } from '../api/failure';
import { useChange } from '../api/useChange';
import { wallClockOf } from '../i18n/wallClock';
import { RoutePicker } from '../library/RoutePicker';
import { askToNotify } from '../notifications/reminders';
import { PlaceSearch } from '../places/PlaceSearch';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { DateTimeInput } from '../ui/DateTimeInput';
import { FailureBanner } from '../ui/FailureBanner';
import { Field } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { DRIVES } from './driveQueries';
import { MeetingPreview } from './MeetingPreview';
import { useMeeting } from './useMeeting';

const resolver = valibotResolver(v.required(DriveWordsSchema));
type Words = v.InferOutput<typeof DriveWordsSchema>;

interface DriveFormProps {
  clubId: string;
  /** Given to change a drive. */
  drive: GroupDrive | undefined;
  initialRoute: RouteSummary | undefined;
}

/** A private route's name often names its owner's street, so it is never offered. */
const titleFrom = (route: RouteSummary | undefined): string => (route && route.source !== 'user' ? route.name : '');

export function DriveForm({ clubId, drive, initialRoute }: DriveFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [id] = useState(() => drive?.id ?? randomUUID());
  const [sheet, setSheet] = useState<'route' | 'place'>();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const { route, meetAt, meetingPlace, keepEnd, preview, isChanged, choose } = useMeeting(clubId, drive, initialRoute);
  const { control, handleSubmit, getValues, setValue, formState } = useForm<Words>({
    resolver,
    defaultValues: { title: drive?.title ?? titleFrom(initialRoute), note: drive?.note ?? '' },
  });
  const save = useChange({
    send(words: Words) {
      const fields = { id, ...words, meetAt, meetingPlace, keepEnd };
      return route && !drive
        ? api.groupDrives.schedule({ ...fields, clubId, routeId: route.id })
        : api.groupDrives.change({ ...fields, routeId: route?.id });
    },
    outdates: DRIVES,
    showsFailure: true,
  });
  usePreventRemove((isChanged || formState.isDirty) && !save.isSuccess, ({ data }) => setLeaving(data.action));
  const isNew = !drive;
  useEffect(() => {
    if (save.isSuccess) navigation.dispatch(isNew ? StackActions.replace('GroupDrive', { id }) : StackActions.pop());
  }, [save.isSuccess, isNew, id, navigation]);

  const submit = handleSubmit((words) => {
    if (isNew) void askToNotify();
    save.mutate(words);
  });
  function pickRoute(picked: RouteSummary) {
    setSheet(undefined);
    if (getValues('title') === titleFrom(route)) setValue('title', titleFrom(picked));
    choose({ route: picked, meetingPlace: undefined });
  }

  const isTimeRefused = save.isError && failureOf(save.error) === 'BAD_REQUEST';
  // Nothing goes to the club that its organiser has not seen.
  const isReady = !!meetingPlace && (!route || (preview.isSuccess && !preview.isPlaceholderData));
  return (
    <Screen
      title={t(isNew ? 'groupDrives.form.new' : 'groupDrives.form.edit')}
      footer={
        <>
          {!isTimeRefused && <FailureBanner error={save.error} />}
          <Button
            kind="primary"
            label={t(isNew ? 'groupDrives.form.schedule' : 'groupDrives.form.save')}
            disabled={!isReady}
            busy={save.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <View>
        <ListRow
          opens
          icon={Route}
          title={route?.name ?? t(isNew ? 'library.picker.title' : 'groupDrives.form.changeRoute')}
          subtitle={route && t('groupDrives.form.route')}
          onPress={() => setSheet('route')}
        />
        {(route ?? drive) && (
          <ListRow
            opens
            icon={MapPin}
            title={meetingPlace?.name ?? t('common.loading')}
            subtitle={t('groupDrives.meetingPlace')}
            onPress={() => setSheet('place')}
          />
        )}
      </View>
      <Field
        label={t('groupDrives.form.time')}
        hint={t('groupDrives.form.timeHint')}
        error={isTimeRefused ? t('groupDrives.form.timeError') : undefined}
      >
        <DateTimeInput
          label={t('groupDrives.form.time')}
          value={new Date(meetAt)}
          onChange={(time) => choose({ meetAt: wallClockOf(time) })}
        />
      </Field>
      {route && (
        <MeetingPreview
          preview={preview}
          onMeetAt={({ lat, lng }) => choose({ meetingPlace: { lat, lng, name: '' } })}
          keepEnd={keepEnd}
          onKeepEnd={(keepEnd) => choose({ keepEnd })}
        />
      )}
      <TextField
        control={control}
        name="title"
        label={t('groupDrives.form.title')}
        errorText={t('common.lengthError', DRIVE_TITLE_LENGTH)}
      />
      <TextField
        control={control}
        name="note"
        multiline
        label={t('groupDrives.form.note')}
        placeholder={t('groupDrives.form.notePlaceholder')}
        errorText={t('common.lengthError', DRIVE_NOTE_LENGTH)}
      />
      {sheet === 'route' && <RoutePicker onPick={pickRoute} onClose={() => setSheet(undefined)} />}
      {sheet === 'place' && (
        <PlaceSearch
          title={t('groupDrives.meetingPlace')}
          near={meetingPlace}
          onClose={() => setSheet(undefined)}
          onPick={({ lat, lng, name }) => {
            setSheet(undefined);
            choose({ meetingPlace: { lat, lng, name } });
          }}
        />
      )}
      {leaving && (
        <ConfirmDialog
          {...t('groupDrives.form.discard', { returnObjects: true })}
          onCancel={() => setLeaving(undefined)}
          onConfirm={() => navigation.dispatch(leaving)}
        />
      )}
    </Screen>
  );
}
