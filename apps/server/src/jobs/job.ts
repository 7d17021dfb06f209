import type { Services } from '../services';

/** Work that runs outside a request, on whichever server takes it. It may run twice, so it must be safe to repeat. */
export interface Job<Data extends object = object> {
  name: string;
  run(services: Services, data: Data): Promise<void>;
  /** A cron line, in UTC. */
  schedule?: string;
  runsAtStart?: boolean;
}
