import { useNavigation } from '@react-navigation/native';
import type { GroupDrive } from '@scenic/core/groupDrives/contract';
import type { Directions } from '@scenic/core/routing/directions';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flag from 'lucide-react-native/icons/flag';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { api } from '../api/client';
import { useChange } from '../api/useChange';
import { ConfirmedRow } from '../clubs/ConfirmedRow';
import { fileNameOf } from '../device/fileTypes';
import { handOverFile } from '../device/files';
import { DownloadRow } from '../offline/download/DownloadRow';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { DRIVES } from './driveQueries';
import { isAhead } from './status';

export function MemberRows({
  drive,
  directions,
}: {
  drive: GroupDrive;
  directions: Directions | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, clubId, title } = drive;
  const calendar = useChange({
    async send() {
      const { ics } = await api.groupDrives.calendar({ id });
      await handOverFile({ name: fileNameOf(title, 'ics'), mimeType: 'text/calendar', text: ics });
    },
    outdates: [],
  });
  return (
    <View>
      {isAhead(drive) && <ListRow icon={CalendarPlus} title={t('groupDrives.calendar')} onPress={calendar.mutate} />}
      {directions && isAhead(drive) && drive.myAnswer === 'yes' && <DownloadRow name={title} directions={directions} />}
      <ListRow
        opens
        icon={MessagesSquare}
        title={t('groupDrives.chat')}
        onPress={() => navigation.navigate('Club', { clubId, tab: 'chat' }, { pop: true })}
      />
    </View>
  );
}

const STEP_ICONS = { start: Radio, finish: Flag, cancel: CalendarX };

export function OrganiserRows({ drive: { id, clubId, status } }: { drive: GroupDrive }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const steps = [status === 'planned' ? 'start' : 'finish', 'cancel'] as const;
  return (
    <Section title={t('groupDrives.organise')}>
      {status === 'planned' && (
        <ListRow
          opens
          icon={Pencil}
          title={t('groupDrives.form.edit')}
          onPress={() => navigation.navigate('GroupDriveForm', { clubId, id })}
        />
      )}
      {steps.map((step) => (
        <ConfirmedRow
          key={step}
          icon={STEP_ICONS[step]}
          words={t(`groupDrives.${step}`, { returnObjects: true })}
          send={() => api.groupDrives[step]({ id })}
          outdates={DRIVES}
        />
      ))}
    </Section>
  );
}
