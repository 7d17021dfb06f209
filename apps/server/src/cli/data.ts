import { Option } from 'commander';
import type { DatabaseUser } from '../db/embedded/ownership';
import type { Installation } from '../installation';
import { readSettings } from '../settings';

export interface DataOptions {
  data: string;
}

export const dataOption = (): Option =>
  new Option('--data <dir>', 'the folder of the maps and the database').default('./data');

/** Runs a command's work on the stored data, whether or not a server is using it. */
export async function withInstallation<Result>(
  { data }: DataOptions,
  work: (installation: Installation) => Promise<Result>,
  user: DatabaseUser = 'command',
): Promise<Result> {
  const settings = readSettings(data);
  const { openInstallation } = await import('../installation');
  const installation = await openInstallation(settings, user);
  return work(installation).finally(installation.close);
}
