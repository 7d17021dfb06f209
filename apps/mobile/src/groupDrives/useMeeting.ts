import type { GroupDrive, MeetingPlace } from '@scenic/core/groupDrives/contract';
import type { RouteSummary } from '@scenic/core/routes/route';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { queries } from '../api/client';
import { wallClockOf } from '../i18n/wallClock';
import { nameOfPoint } from '../places/nameOfPoint';
import { useDebounced } from '../ui/useDebounced';

interface Choices {
  /** On the clocks of the meeting place. */
  meetAt: string;
  keepEnd: boolean;
  route?: RouteSummary;
  meetingPlace?: MeetingPlace;
}

function nextSundayMorning(): string {
  const day = new Date();
  day.setDate(day.getDate() + 7 - day.getDay());
  day.setHours(9, 30);
  return wallClockOf(day);
}

/** A tapped point, or a route's start, may have no name of its own. */
async function withName({ lat, lng, name }: MeetingPlace): Promise<MeetingPlace> {
  return { lat, lng, name: name || ((await nameOfPoint({ lat, lng })) ?? `${lat.toFixed(4)}, ${lng.toFixed(4)}`) };
}

/** Where, when and along which route a drive is to be, with the server's preview of it. */
export function useMeeting(clubId: string, drive: GroupDrive | undefined, initialRoute: RouteSummary | undefined) {
  const [initial] = useState<Choices>(() => ({
    meetAt: drive?.meetAtLocal ?? nextSundayMorning(),
    keepEnd: true,
    route: initialRoute,
    meetingPlace: drive?.meetingPlace,
  }));
  const [choices, setChoices] = useState(initial);
  const { route, keepEnd, meetingPlace } = choices;
  const meetAt = useDebounced(choices.meetAt);
  const preview = useQuery(
    queries.groupDrives.preview.queryOptions({
      input: route ? { clubId, routeId: route.id, meetAt, keepEnd, meetingPlace } : skipToken,
      placeholderData: keepPreviousData,
    }),
  );
  const place = meetingPlace ?? (preview.isPlaceholderData ? undefined : preview.data?.meetingPlace);
  const { data: namedPlace } = useQuery({
    queryKey: ['namedMeetingPlace', place],
    queryFn: place ? () => withName(place) : skipToken,
  });
  return {
    ...choices,
    meetingPlace: namedPlace,
    preview,
    isChanged: choices !== initial,
    choose: (change: Partial<Choices>) => setChoices((before) => ({ ...before, ...change })),
  };
}
