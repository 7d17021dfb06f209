import type { RouteChoice } from '@scenic/core/feed/contract';
import type { RouteSummary } from '@scenic/core/routes/route';
import { useEffect, useState } from 'react';
import { whenSignedIn } from '../account/welcomeFlow';
import { photoFiles } from '../media/photoFiles';
import type { LocalPhoto } from '../media/photoFileTypes';
import type { PostEntry } from '../outbox/entry';
import { navigationRef } from '../shell/navigationRef';

export interface Attachment extends Partial<RouteChoice> {
  /** Given for a route from Discover: it needs no trimming, so it can be posted without a connection. */
  listed?: RouteSummary;
}

export const attachmentOf = (route: RouteSummary): Attachment => ({
  routeId: route.id,
  listed: route.source === 'user' ? undefined : route,
});

export interface ComposerStart extends Attachment {
  clubId?: string | null;
  draft?: PostEntry & { photos: LocalPhoto[] };
}

/** Not in the screen's parameters: those go in the browser's address, and a line must not. */
let waiting: ComposerStart = {};

export function useComposerStart(): ComposerStart {
  const [start] = useState(waiting);
  useEffect(() => void (waiting = {}), []);
  return start;
}

export function openComposer(start: ComposerStart): void {
  whenSignedIn(() => {
    waiting = start;
    navigationRef.navigate('Compose');
  });
}

export async function editDraft(post: PostEntry): Promise<void> {
  const { clubId, routeId, line, keepStart, keepEnd, photoIds } = post;
  const photos = await Promise.all(photoIds.map(async (id) => ({ id, uri: await photoFiles.uriOf(id) })));
  openComposer({ clubId, routeId, line, keepStart, keepEnd, draft: { ...post, photos } });
}
