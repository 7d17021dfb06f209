import type { GroupDrive } from '@scenic/core/groupDrives/contract';
import type { Directions } from '@scenic/core/routing/directions';
import { createEvent } from 'ics';

/** Importing it again after a change updates the same entry, by its id and revision. */
export function toCalendarFile(drive: GroupDrive, { durationS }: Directions): string {
  const { lat, lng, name } = drive.meetingPlace;
  const { value, error } = createEvent({
    productId: 'Scenic Driving Route',
    uid: drive.id,
    sequence: drive.revision,
    status: drive.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
    title: drive.title,
    description: drive.note,
    location: name || `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    geo: { lat, lon: lng },
    start: Date.parse(drive.meetAt),
    duration: { hours: Math.max(1, Math.ceil(durationS / 3600)) },
  });
  if (!value) throw new Error('The calendar file could not be written', { cause: error });
  return value;
}
