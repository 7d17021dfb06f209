import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '../api/connection';
import { i18n } from '../i18n/i18n';
import { ThemeProvider } from '../theme/ThemeProvider';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { ToastHost } from '../ui/toast';

export function Providers({ children }: { children: ReactNode }): ReactNode {
  return (
    <SafeAreaProvider>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <ErrorBoundary>{children}</ErrorBoundary>
            <ToastHost />
          </ThemeProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
