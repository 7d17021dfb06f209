import type { ReactNode } from 'react';
import { Loading, Skeleton } from '../ui/Skeleton';

export function PostSkeleton(): ReactNode {
  return (
    <Loading>
      <Skeleton width="50%" height={40} />
      <Skeleton height={220} />
      <Skeleton width="30%" height={20} />
    </Loading>
  );
}
