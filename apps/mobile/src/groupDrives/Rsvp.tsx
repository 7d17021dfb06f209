import { type GroupDrive, RSVP_ANSWERS, type RsvpAnswer } from '@scenic/core/groupDrives/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../account/accountStore';
import { api } from '../api/client';
import { useChange } from '../api/useChange';
import { askToNotify } from '../notifications/reminders';
import { SwitchRow } from '../ui/ListRow';
import { Segmented } from '../ui/Segmented';
import { setConsent } from './consent';
import { DRIVES } from './driveQueries';

export function Rsvp({ drive: { id, myAnswer, sharesLocation } }: { drive: GroupDrive }): ReactNode {
  const { t } = useTranslation();
  const isAllowed = useProfile()?.shareLiveLocation === true;
  const reply = useChange({ send: (answer: RsvpAnswer) => api.groupDrives.rsvp({ id, answer }), outdates: DRIVES });
  const consent = useChange({ send: (isGiven: boolean) => setConsent(id, isGiven), outdates: DRIVES });
  return (
    <View>
      <Segmented<RsvpAnswer>
        label={t('groupDrives.rsvp.question')}
        options={RSVP_ANSWERS.map((value) => ({ value, label: t(`groupDrives.rsvp.${value}`) }))}
        value={reply.isPending ? reply.variables : myAnswer}
        onChange={(answer) => {
          if (answer !== 'no') void askToNotify();
          reply.mutate(answer);
        }}
      />
      {myAnswer === 'yes' && (
        <SwitchRow
          title={t('groupDrives.share.title')}
          subtitle={t(isAllowed ? 'groupDrives.share.hint' : 'groupDrives.share.hintAndSetting')}
          value={consent.isPending ? consent.variables : sharesLocation && isAllowed}
          onChange={consent.mutate}
        />
      )}
    </View>
  );
}
