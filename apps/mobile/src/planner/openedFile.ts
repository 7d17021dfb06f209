import { useEffect } from 'react';
import { create } from 'zustand';
import { onFileOpened } from '../device/files';
import type { PickedFile } from '../device/fileTypes';
import { navigationRef } from '../shell/navigationRef';
import { openPath } from '../shell/openPath';

/** A file from another app waits here, since the Planner may not have been shown yet. */
const useWaiting = create<{ file: PickedFile | null }>(() => ({ file: null }));

export function followOpenedFiles(): void {
  onFileOpened((file) => {
    useWaiting.setState({ file });
    const isDriving = navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'Navigation';
    if (!isDriving) openPath('planner');
  });
}

export function useOpenedFile(importFile: (file: PickedFile) => void): void {
  const file = useWaiting((waiting) => waiting.file);
  useEffect(() => {
    if (!file) return;
    useWaiting.setState({ file: null });
    importFile(file);
  }, [file, importFile]);
}
