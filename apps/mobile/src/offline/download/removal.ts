import { type Download, downloaded, roadsFileOf, useDownloads } from './downloads';
import { files } from './files/files';
import { fileNameOf } from './files/fileStore';
import { useRunning } from './running';

/** Downloads share tiles, so a file goes only when none of them needs it. */
async function removeUnneededFiles(): Promise<void> {
  const names = await files.names();
  const needed = new Set<string>();
  for (const { id } of useDownloads.getState().all) {
    needed.add(roadsFileOf(id));
    for (const path of (await downloaded.plans.get(id))?.paths ?? []) needed.add(fileNameOf(path));
  }
  for (const name of names) if (!needed.has(name)) await files.remove(name);
}

export async function removeDownloads(isUnwanted: (download: Download) => boolean): Promise<void> {
  const { all } = useDownloads.getState();
  const unwanted = all.filter(isUnwanted);
  if (unwanted.length === 0) return;
  useDownloads.setState({ all: all.filter((download) => !isUnwanted(download)) });
  for (const { id } of unwanted) {
    await useRunning.getState()[id]?.stop();
    await Promise.all(Object.values(downloaded).map((table) => table.remove(id)));
  }
  await removeUnneededFiles();
}

export const removeDownloadsOfOthers = (accountId: string | null): Promise<void> =>
  removeDownloads(({ ownerId }) => ownerId !== null && ownerId !== accountId);
