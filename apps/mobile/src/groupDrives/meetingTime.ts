import type { GroupDriveSummary } from '@scenic/core/groupDrives/contract';
import type { TFunction } from 'i18next';
import type { Format } from '../i18n/format';
import { wallClockOf } from '../i18n/wallClock';

/** On the clocks of the meeting place, which is said when this device keeps another time. */
export function meetingTime({ meetAt, meetAtLocal }: GroupDriveSummary, t: TFunction, format: Format): string {
  const local = new Date(meetAtLocal);
  const time = `${format.weekdayAndDay(local)} · ${format.time(local)}`;
  return wallClockOf(new Date(meetAt)) === meetAtLocal ? time : t('groupDrives.localTime', { time });
}
