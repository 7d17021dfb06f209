import { randomUUID } from 'expo-crypto';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { photoFiles } from './photoFiles';
import type { LocalPhoto } from './photoFileTypes';

export type PhotoSource = 'library' | 'camera';
export type PickProblem = 'cameraRefused' | 'unreadable' | 'tooMany';

/** Gives the photos that can be used, already compressed, and why any others could not. */
export async function pickPhotos(
  source: PhotoSource,
  room: number,
): Promise<{ photos: LocalPhoto[]; problem?: PickProblem }> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { photos: [], problem: 'cameraRefused' };
  }
  const { assets } =
    source === 'camera'
      ? await launchCameraAsync()
      : await launchImageLibraryAsync({ allowsMultipleSelection: true, orderedSelection: true, selectionLimit: room });
  const picked = assets ?? [];
  const photos: LocalPhoto[] = [];
  let problem: PickProblem | undefined = picked.length > room ? 'tooMany' : undefined;
  // One at a time, since a decoded photo takes up to 200 MB.
  for (const { uri } of picked.slice(0, room)) {
    try {
      photos.push({ id: randomUUID(), uri: await photoFiles.shrink(uri) });
    } catch {
      problem = 'unreadable';
    }
  }
  return { photos, problem };
}
