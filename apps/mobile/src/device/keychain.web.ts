// A browser has no keychain. The page's content security policy keeps other scripts away from its storage.
export const readSecret = async (name: string): Promise<string | null> => localStorage.getItem(name);
export const keepSecret = async (name: string, value: string): Promise<void> => localStorage.setItem(name, value);
export const forgetSecret = async (name: string): Promise<void> => localStorage.removeItem(name);
