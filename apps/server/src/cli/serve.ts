import { Command } from 'commander';
import { dataOption, withInstallation } from './data';

export function serveCommand(): Command {
  return new Command('serve')
    .option('--maps <path>')
    .option('--port <n>', '', '8080')
    .option('--no-web')
    .addOption(dataOption())
    .action((options) =>
      withInstallation(
        options,
        async (installation) => {
          const { startServer } = await import('../server');
          const server = await startServer(installation, {
            host: '127.0.0.1',
            port: Number(options.port),
            web: options.web,
          });
          console.log(`Ready on ${server.url}`);
          await new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
          await server.close();
        },
        'server',
      ),
    );
}
