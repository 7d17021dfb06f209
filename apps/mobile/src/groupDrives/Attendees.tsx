import {
  type Attendee,
  CONVOY_ROLES,
  type ConvoyRole,
  type GroupDrive,
  RSVP_ANSWERS,
} from '@scenic/core/groupDrives/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../api/client';
import { useChange } from '../api/useChange';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { ChoiceSheet } from '../ui/Select';
import { Text } from '../ui/Text';
import { DRIVES } from './driveQueries';
import { isAhead } from './status';

const PLACES = [...CONVOY_ROLES, 'none'] as const;

export function Attendees({ drive }: { drive: GroupDrive }): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Attendee>();
  const canCast = drive.canManage && isAhead(drive);
  const cast = useChange({
    send: (input: { userId: string; role: ConvoyRole | null }) => api.groupDrives.setRole({ id: drive.id, ...input }),
    outdates: DRIVES,
  });
  return (
    <>
      {RSVP_ANSWERS.map((answer) => {
        const people = drive.attendees.filter((attendee) => attendee.answer === answer);
        const title = `${t(`groupDrives.attendees.${answer}`)} · ${people.length}`;
        if (people.length === 0) return null;
        return answer === 'yes' ? (
          <Section key={answer} title={title} hint={canCast ? t('groupDrives.attendees.hint') : undefined}>
            {people.map((person) => (
              <ListRow
                key={person.id}
                title={person.displayName}
                value={person.role ? t(`convoy.role.${person.role}`) : undefined}
                opens={canCast}
                onPress={canCast ? () => setChosen(person) : undefined}
              />
            ))}
          </Section>
        ) : (
          <Section key={answer} title={title}>
            <Text color="inkSoft">{people.map(({ displayName }) => displayName).join(', ')}</Text>
          </Section>
        );
      })}
      {chosen && (
        <ChoiceSheet
          label={chosen.displayName}
          options={PLACES.map((value) => ({ value, label: t(`convoy.role.${value}`) }))}
          value={chosen.role ?? 'none'}
          onChange={(role) => cast.mutate({ userId: chosen.id, role: role === 'none' ? null : role })}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
