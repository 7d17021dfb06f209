import type { ReactNode } from 'react';
import { FailureNotice } from './Notice';
import { ListSkeleton } from './Skeleton';

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => void };
  children: (data: Data) => ReactNode;
}

/** A query's data, or else its loading or failed state. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: LoadedProps<Data>): ReactNode {
  if (data !== undefined) return children(data);
  return error ? <FailureNotice error={error} onRetry={refetch} /> : <ListSkeleton />;
}
