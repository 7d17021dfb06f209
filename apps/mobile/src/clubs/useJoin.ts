import { api, queries } from '../api/client';
import { useChange } from '../api/useChange';

export const useJoin = (onJoined: (clubId: string) => void) =>
  useChange({
    send: (inviteCode: string) => api.clubs.join({ inviteCode }),
    outdates: [queries.clubs.list.key(), queries.clubs.get.key(), queries.groupDrives.key()],
    showsFailure: true,
    onDone: ({ id }) => onJoined(id),
  });
