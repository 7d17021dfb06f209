import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../account/accountStore';
import { queries } from '../api/client';
import { ListRow } from '../ui/ListRow';
import { ChoiceSheet } from '../ui/Select';

/** On Route Detail, for a driver who is in a club. */
export function ScheduleRow({ routeId }: { routeId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clubs = useQuery(queries.clubs.list.queryOptions({ enabled: useProfile() !== null })).data?.items ?? [];
  const [isChoosing, setChoosing] = useState(false);
  if (clubs.length === 0) return null;
  const schedule = (clubId: string) => navigation.navigate('GroupDriveForm', { clubId, routeId });
  return (
    <>
      <ListRow
        opens
        icon={CalendarPlus}
        title={t('groupDrives.withClub')}
        onPress={() => (clubs.length === 1 ? schedule(clubs[0].id) : setChoosing(true))}
      />
      {isChoosing && (
        <ChoiceSheet
          label={t('clubs.mine')}
          options={clubs.map(({ id, name }) => ({ value: id, label: name }))}
          value=""
          onChange={schedule}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
