import type { NavState } from '@scenic/navigation';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { DriveSession, SessionState } from './DriveSession';

export const SessionContext = createContext<DriveSession | undefined>(undefined);

export function useSession(): DriveSession {
  const session = use(SessionContext);
  if (!session) throw new Error('This component belongs inside a drive');
  return session;
}

/** Renders again only when a field of the selection changes, so select what is shown: rounded, and as text. */
export const useDrive = <Selection>(select: (state: SessionState) => Selection): Selection =>
  useStore(useSession().store, useShallow(select));

export const useNav = <Selection>(select: (nav: NavState) => Selection): Selection =>
  useDrive(({ nav }) => select(nav));
