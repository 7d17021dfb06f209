import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { PhotoSize } from '@scenic/core/media/contract';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import type { Settings } from '../settings';

const mediaFolder = (dataDir: string): string => path.join(dataDir, 'media');

/** The bucket takes its region and keys from the AWS SDK's own variables. */
export async function openMediaStore({ dataDir, SCENIC_S3_BUCKET, SCENIC_S3_ENDPOINT }: Settings): Promise<Disk> {
  const visibility = 'private';
  if (!SCENIC_S3_BUCKET) return new Disk(new FSDriver({ location: mediaFolder(dataDir), visibility }));
  const { S3Driver } = await import('flydrive/drivers/s3');
  const place = { bucket: SCENIC_S3_BUCKET, endpoint: SCENIC_S3_ENDPOINT, forcePathStyle: Boolean(SCENIC_S3_ENDPOINT) };
  return new Disk(new S3Driver({ ...place, visibility, supportsACL: false }));
}

export const fileOf = (key: string, size: PhotoSize): string => (size === 'full' ? key : `${size}/${key}`);

/** On a disk, a deleted driver's folders would outlast their files, and still name them. */
export async function removeFoldersOf({ dataDir }: Settings, key: string): Promise<void> {
  for (const file of [fileOf(key, 'full'), fileOf(key, 'feed')]) {
    await rm(path.join(mediaFolder(dataDir), path.dirname(file)), { recursive: true, force: true });
  }
}
