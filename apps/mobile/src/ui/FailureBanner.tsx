import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { failureText } from '../api/toastFailure';
import { Banner } from './Banner';

/** Beside a form whose sending failed. The form keeps what was typed, and its own button tries again. */
export function FailureBanner({ error }: { error: unknown }): ReactNode {
  return !!error && <Banner icon={TriangleAlert} color="accent" text={failureText(error)} />;
}
