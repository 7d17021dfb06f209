import { useMutation } from '@tanstack/react-query';
import { api } from '../api/client';
import { useSettings } from '../settings/settingsStore';

export interface SentCode {
  email: string;
  delivery: 'email' | 'terminal';
}

export function useSendCode(onSent: (sent: SentCode) => void) {
  const language = useSettings((settings) => settings.language);
  return useMutation({
    mutationFn: async (email: string): Promise<SentCode> => ({
      email,
      ...(await api.auth.sendCode({ email, language })),
    }),
    onSuccess: (sent) => onSent(sent),
  });
}
