import type { Disk } from 'flydrive';
import { type CodeSender, createCodeSender } from './accounts/codeSender';
import { type Keys, loadKeys } from './accounts/keys';
import { createRealtime, type Realtime } from './realtime/realtime';
import { type Routing, startRouting } from './routing/routing';
import { localSuggester } from './suggestions/localSuggester';
import type { RouteSuggester } from './suggestions/suggester';
import { JOBS } from './jobs/allJobs';
import { type Jobs, startJobs } from './jobs/jobs';
import { inAppNotifier, type Notifier } from './notifications/notifier';
import { createRateLimits, type RateLimits } from './http/rateLimits';
import type { Installation } from './installation';
import { openMediaStore } from './media/store';
import { followActiveMap, type LiveMap } from './maps/liveMap';

/** What lives as long as the server does. Handlers find it in their context. */
export interface Services extends Omit<Installation, 'close'> {
  limits: RateLimits;
  keys: Keys;
  jobs: Jobs;
  media: Disk;
  notifier: Notifier;
  realtime: Realtime;
  suggester: RouteSuggester;
  codeSender: CodeSender;
  map: LiveMap;
  routing: Routing;
}

/** `onClose` takes what must be stopped with the server; the last given is stopped first. */
export async function startServices(
  installation: Installation,
  onClose: (stop: () => Promise<unknown>) => void,
): Promise<Services> {
  const { db, pool, settings, log } = installation;
  const limits = createRateLimits(settings);
  const keys = await loadKeys(db, settings.SCENIC_SECRET);
  const codeSender = createCodeSender(settings, log);
  const realtime = createRealtime({ ...installation, keys });
  onClose(realtime.close);
  const map = await followActiveMap(installation);
  onClose(map.close);
  const routing = await startRouting(map, settings.SCENIC_ROUTING_THREADS);
  const jobs = await startJobs(installation, JOBS);
  onClose(jobs.stop);
  const services = {
    db,
    pool,
    settings,
    log,
    limits,
    keys,
    codeSender,
    suggester: localSuggester,
    media: await openMediaStore(settings),
    map,
    routing,
    jobs,
    realtime,
    notifier: inAppNotifier,
  };
  await jobs.work(services);
  return services;
}
