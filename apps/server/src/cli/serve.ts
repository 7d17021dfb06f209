import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import { createServer } from 'node:net';
import { Refusal } from '@scenic/core/api/errors';
import { Command } from 'commander';
import type { LanListener } from '../http/lan';
import type { Installation } from '../installation';
import type { MapAdditions } from '../maps/maps';
import { collect, portNumber } from './arguments';
import { dataOption, type DataOptions, withInstallation } from './data';
import { withProgress } from './progress';

interface ServeOptions extends DataOptions {
  maps?: string[];
  region?: string[];
  port: number;
  host: string;
  lan?: boolean;
  web: boolean;
}

const ALL_INTERFACES = '0.0.0.0';

const lanPort = (port: number) => (port === 0 ? 0 : port + 1);

/** Asked first, so that nobody waits through an import to learn that the port is taken. */
async function checkCanListen(host: string, port: number): Promise<void> {
  const probe = createServer();
  await once(probe.listen(port, host), 'listening').catch(({ code, message }: NodeJS.ErrnoException) => {
    throw new Refusal(
      'CONFLICT',
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or choose another with --port (0 picks a free one).`
        : `Cannot listen on ${host}, port ${port}: ${message}`,
    );
  });
  await once(probe.close(), 'close');
}

async function offerOnLan(server: HttpServer, port: number, dataDir: string): Promise<LanListener> {
  const [{ lanAddresses, listenOnLan }, { default: qrCode }] = await Promise.all([
    import('../http/lan'),
    import('qrcode'),
  ]);
  const addresses = lanAddresses();
  if (addresses.length === 0)
    throw new Refusal('CONFLICT', '--lan needs a local network, and this machine is on none.');
  const lan = await listenOnLan(server, { host: ALL_INTERFACES, port: lanPort(port), addresses, dataDir });
  console.log(await qrCode.toString(lan.urls[0], { type: 'terminal', small: true }));
  console.log(`On a phone in the same network, scan this or open ${lan.urls.join(' or ')}`);
  console.log('The browser warns once, because this machine made the certificate itself. Choose to continue.');
  return lan;
}

/** A second signal finds no handler, and ends the process at once. */
function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    function stop() {
      process.off('SIGINT', stop).off('SIGTERM', stop);
      resolve();
    }
    process.on('SIGINT', stop).on('SIGTERM', stop);
  });
}

/** A map that cannot be added stops the start only if there is no old one to serve. */
async function prepareMap(installation: Installation, { maps: paths, region: regions }: ServeOptions): Promise<void> {
  const [{ addMaps }, { selectActiveBuild }] = await Promise.all([import('../maps/maps'), import('../maps/builds')]);
  const add = (additions: MapAdditions) => withProgress((progress) => addMaps(installation, additions, progress));
  try {
    await add({ paths, regions, downloadOnce: true, orStarter: true });
  } catch (error) {
    if (!(error instanceof Refusal) || !(await selectActiveBuild(installation.db, installation.settings.dataDir)))
      throw error;
    await add({});
    console.error(`error: ${error.message}\nServing the map that was installed before.`);
  }
}

async function serve(installation: Installation, options: ServeOptions): Promise<void> {
  const [{ startServer }] = await Promise.all([import('../server'), prepareMap(installation, options)]);
  const server = await startServer(installation, options);
  let lan: LanListener | undefined;
  try {
    if (options.lan) lan = await offerOnLan(server.app.server, options.port, installation.settings.dataDir);
    const stopped = stopSignal();
    console.log(`Ready on ${server.url}`);
    await stopped;
  } finally {
    await server.close();
    lan?.close();
  }
}

export function serveCommand(): Command {
  return new Command('serve')
    .description('import the maps if they changed, and serve the app and its API')
    .option('--maps <path>', 'a map file, or a folder of them; may be repeated', collect)
    .option('--region <id>', 'a Geofabrik region to download once, such as andorra; may be repeated', collect)
    .option('--port <n>', 'the port; 0 picks a free one', portNumber, 8080)
    .option('--host <address>', 'the address to listen on', '127.0.0.1')
    .option('--lan', 'also serve phones on the local network, over HTTPS on the next port')
    .option('--no-web', 'serve the API alone, without the app')
    .addOption(dataOption())
    .action(async (options: ServeOptions) => {
      await checkCanListen(options.host, options.port);
      if (options.lan) await checkCanListen(ALL_INTERFACES, lanPort(options.port));
      await withInstallation(options, (installation) => serve(installation, options), 'server');
    });
}
