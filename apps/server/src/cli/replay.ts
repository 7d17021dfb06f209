import { type Language, LANGUAGES, UNITS, type Units } from '@scenic/core/profile/settings';
import { type Vehicle, VEHICLES } from '@scenic/core/routing/options';
import type { RerouteRequest } from '@scenic/core/routing/requests';
import { Command, InvalidArgumentError, Option } from 'commander';
import { dataOption } from './data';

interface ReplayFlags {
  server?: URL;
  language: Language;
  units: Units;
  vehicle: Vehicle;
  warnings?: boolean;
}

function serverAddress(value: string): URL {
  if (!/^https?:\/\//i.test(value) || !URL.canParse(value)) {
    throw new InvalidArgumentError('Expected an address such as http://127.0.0.1:8080.');
  }
  return new URL(value);
}

async function run(directionsFile: string, fixesFile: string, flags: ReplayFlags): Promise<void> {
  const { server, language, units, vehicle, warnings = false } = flags;
  const [{ readDirections, readFixes }, { replay }, { askServer }] = await Promise.all([
    import('../replay/readInputs'),
    import('../replay/replay'),
    import('../replay/askServer'),
  ]);
  const directions = await readDirections(directionsFile);
  const fixes = await readFixes(fixesFile);

  async function reroute(address: URL, request: RerouteRequest) {
    const answer = await askServer(address, { ...request, vehicle });
    if (typeof answer === 'string') console.error(`A reroute failed: ${answer}`);
    return answer;
  }
  const events = replay(directions, fixes, {
    language,
    settings: { units, refuel: 'fuel', warnsOfHairpins: warnings, warnsOfViewpoints: warnings },
    reroute: server && ((request) => reroute(server, request)),
  });
  for await (const event of events) console.log(JSON.stringify(event));
}

export function replayCommand(): Command {
  return new Command('replay')
    .description('run the navigation engine over recorded fixes, and print its events as JSON Lines')
    .argument('<directions>', 'a JSON file from POST /directions or `scenic route --format json`')
    .argument('<fixes>', 'a .jsonl file with one fix on each line, or a .gpx track with times')
    .option('--server <url>', 'reroute through this server; without it, the drive is offline', serverAddress)
    .addOption(new Option('--language <code>', 'of the prompts').choices(LANGUAGES).default('en'))
    .addOption(new Option('--units <units>', 'of the prompts').choices(UNITS).default('km'))
    .addOption(new Option('--vehicle <vehicle>', 'for rerouting').choices(VEHICLES).default('car'))
    .option('--warnings', 'also warn of hairpins and viewpoints')
    .addOption(dataOption().hideHelp())
    .action(run);
}
