import { LANGUAGES, UNITS } from '@scenic/core/profile/settings';
import { AVOIDABLES, DRIVING_STYLES, ROAD_TYPES, VEHICLES } from '@scenic/core/routing/options';
import { DEFAULT_EXTRA_TIME_PCT } from '@scenic/core/routing/requests';
import { Command, Option } from 'commander';
import { commaList, decimal } from './arguments';
import { dataOption, type DataOptions, withInstallation } from './data';
import type { LoopOptions, RouteOptions } from './routeActions';

function routingCommand(name: string): Command {
  return (
    new Command(name)
      .addOption(
        new Option('--format <format>', 'what to print').choices(['text', 'json', 'gpx', 'geojson']).default('text'),
      )
      .addOption(new Option('--vehicle <vehicle>', 'whose access rules apply').choices(VEHICLES).default('car'))
      .addOption(new Option('--driving-style <style>', 'views and easy roads, or bends').choices(DRIVING_STYLES))
      .option('--prefer <types>', `road types, by commas: ${ROAD_TYPES.join(', ')}`, commaList)
      .option('--avoid <what>', `by commas: ${AVOIDABLES.join(', ')}`, commaList)
      .option('--depart <time>', 'ISO 8601, such as 2027-07-14T10:00; closures apply then (default: now)')
      .addOption(new Option('--language <code>', 'of the instructions').choices(LANGUAGES).default('en'))
      .addOption(new Option('--units <units>', 'of the distances in text').choices(UNITS).default('km'))
      .addOption(dataOption())
      // A southern latitude starts with a hyphen, like an option. Real unknown options are refused below.
      .allowUnknownOption()
      .allowExcessArguments()
      .hook('preAction', (command) => {
        const unknown = command.args.find((arg) => /^-(?![\d.])/.test(arg));
        if (unknown) command.error(`error: unknown option '${unknown}'`);
      })
  );
}

export function routeCommand(): Command {
  return routingCommand('route')
    .description('plan a drive through two or more places')
    .argument('<from>', 'a name, an address, or lat,lng')
    .argument('<to>')
    .argument('[more...]', 'further places, in order')
    .addOption(
      new Option('--style <style>', 'the best roads, or the quickest').choices(['scenic', 'fastest']).default('scenic'),
    )
    .option(
      '--extra-time <percent>',
      'how much longer than the fastest a scenic route may take',
      decimal,
      DEFAULT_EXTRA_TIME_PCT,
    )
    .action(async (from: string, to: string, more: string[], options: RouteOptions & DataOptions) => {
      const { planRoute } = await import('./routeActions');
      console.log(
        await withInstallation(options, (installation) => planRoute(installation, [from, to, ...more], options)),
      );
    });
}

export function loopCommand(): Command {
  return routingCommand('loop')
    .description('plan up to three round trips, best first')
    .argument('<from>', 'a name, an address, or lat,lng')
    .addOption(
      new Option('--km <length>', 'about how long (default: 50, or less where the roads allow no more)')
        .argParser(decimal)
        .conflicts('minutes'),
    )
    .option('--minutes <duration>', 'about how much driving time, in place of a length', decimal)
    .option('--heading <degrees>', 'the way to head out, clockwise from north', decimal)
    .option('--seed <n>', 'another number gives other loops', decimal)
    .option('--pick <n>', 'only this loop; GPX holds one, the first by default', decimal)
    .action(async (from: string, options: LoopOptions & DataOptions, command: Command) => {
      if (command.args.length > 1)
        command.error('error: a loop starts at one place. Put a name with spaces in quotes.');
      const { planLoops } = await import('./routeActions');
      console.log(await withInstallation(options, (installation) => planLoops(installation, from, options)));
    });
}
