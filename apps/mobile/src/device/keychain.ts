import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** Readable with the screen locked, as it is during a drive, and left out of backups. */
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (name: string): Promise<string | null> => getItemAsync(name, options);
export const keepSecret = (name: string, value: string): Promise<void> => setItemAsync(name, value, options);
export const forgetSecret = (name: string): Promise<void> => deleteItemAsync(name, options);
