import { type Settings, SettingsSchema } from '@scenic/core/profile/settings';
import { createKeptStore } from '../storage/keptStore';
import { deviceSettings } from './deviceSettings';

export const useSettings = createKeptStore<Settings>({
  name: 'settings',
  version: 1,
  schema: SettingsSchema,
  initial: deviceSettings(),
});

export const updateSettings = (changes: Partial<Settings>): void => useSettings.setState(changes);
