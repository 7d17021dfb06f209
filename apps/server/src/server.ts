import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { createApp } from './http/app';
import type { Installation } from './installation';
import { type Services, startServices } from './services';

export interface ServerOptions {
  host: string;
  port: number;
  web: boolean;
}

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  services: Services;
  /** Takes no more requests, finishes those under way, and stops. The installation stays open. */
  close(): Promise<void>;
}

const DRAIN_MS = 12_000;

function urlOf({ address, port }: AddressInfo): string {
  const host = ['0.0.0.0', '::'].includes(address) ? '127.0.0.1' : address;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

async function drain(app: FastifyInstance): Promise<void> {
  const sweeping = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close();
  clearInterval(sweeping);
  clearTimeout(deadline);
}

export async function startServer(
  installation: Installation,
  { host, port, web }: ServerOptions,
): Promise<RunningServer> {
  const stops: (() => Promise<unknown>)[] = [];
  async function close(): Promise<void> {
    while (stops.length > 0) await stops.pop()!();
  }

  try {
    const services = await startServices(installation, (stop) => stops.push(stop));
    const app = await createApp(services, { web });
    stops.push(() => drain(app));
    await app.listen({ host, port });
    return { url: urlOf(app.server.address() as AddressInfo), app, services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
