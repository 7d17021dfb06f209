import { afterAll, expect, jest, test } from '@jest/globals';
import type { GroupDriveSummary } from '@scenic/core/groupDrives/contract';
import { waitFor } from '@testing-library/react-native';
import { queries } from '../api/client';
import { queryClient } from '../api/connection';
import { keepRemindersInStep } from './reminders';

const mockScheduled = new Map<string, string>();
jest.mock('../device/alerts', () => ({
  alerts: {
    raise: async ({ id, at }: { id: string; at: Date }) => void mockScheduled.set(id, at.toISOString()),
    cancel: async (id: string) => void mockScheduled.delete(id),
  },
}));

// The cache's timers would keep Jest running.
afterAll(() => queryClient.clear());

const drive: GroupDriveSummary = {
  id: 'sunday',
  clubId: 'club',
  title: 'Sunday run',
  status: 'planned',
  meetAt: '2099-07-05T07:30:00.000Z',
  meetAtLocal: '2099-07-05T09:30',
  timeZone: 'Europe/Andorra',
  meetingPlace: { lat: 42.5, lng: 1.5, name: 'Ordino' },
  goingCount: 1,
  myAnswer: 'yes',
};

async function expectReminders(upcoming: GroupDriveSummary[], times: string[]) {
  queryClient.setQueryData(queries.groupDrives.upcoming.queryKey(), { items: upcoming });
  await waitFor(() => expect([...mockScheduled.values()]).toEqual(times));
}

test('the phone’s reminder comes with a yes, moves with the drive, and goes with a no or the drive itself', async () => {
  keepRemindersInStep();
  await expectReminders([drive, { ...drive, id: 'unanswered', myAnswer: null }], ['2099-07-05T06:30:00.000Z']);
  await expectReminders([{ ...drive, meetAt: '2099-07-12T08:00:00.000Z' }], ['2099-07-12T07:00:00.000Z']);
  await expectReminders([{ ...drive, myAnswer: 'no' }], []);
  await expectReminders([{ ...drive, myAnswer: 'maybe' }], ['2099-07-05T06:30:00.000Z']);
  await expectReminders([], []);
});
