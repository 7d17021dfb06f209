import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { DriveResults } from './DriveResults';
import { useWaitingDrives } from './driveQueue';
import { driveQuery } from './uploads';
import { WaitingNote } from './WaitingNote';

/** For the summary of a drive that has just ended. The upload puts the server's verdict in the cache. */
export function DriveOutcome({ driveId }: { driveId: string }): ReactNode {
  const waiting = useWaitingDrives(({ drives }) => drives.find(({ id }) => id === driveId));
  const { data: drive } = useQuery({ ...driveQuery(driveId), enabled: false });
  if (drive) return <DriveResults drive={drive} />;
  return waiting && <WaitingNote drive={waiting} />;
}
