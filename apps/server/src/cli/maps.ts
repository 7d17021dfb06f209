import { Command } from 'commander';
import type { Installation } from '../installation';
import type { MapAdditions } from '../maps/maps';
import type { MapSource, SourceOrigin } from '../maps/mapSource';
import { formatBytes } from '../progress';
import { dataOption, type DataOptions, withInstallation } from './data';
import type { RouteChoice } from './download';
import { withProgress } from './progress';

function describeOrigin(origin: SourceOrigin): string {
  if (origin.type === 'file') return origin.path;
  return origin.type === 'download' ? `downloaded with ${origin.region}` : 'the starter region';
}

function tableOf(sources: MapSource[]): string {
  const rows = [
    ['NAME', 'KIND', 'SIZE', 'FROM'],
    ...sources
      .toSorted((a, b) => b.kind.localeCompare(a.kind))
      .map(({ name, kind, bytes, origin }) => [name, kind, formatBytes(bytes), describeOrigin(origin)]),
  ];
  const widths = rows[0].map((_, column) => Math.max(...rows.map((row) => row[column].length)));
  return rows
    .map((row) =>
      row
        .map((cell, column) => cell.padEnd(widths[column]))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}

async function printMaps({ db }: Installation): Promise<void> {
  const [{ selectSources }, { selectHeldRoutes }] = await Promise.all([
    import('../maps/builds'),
    import('../catalogue/publish'),
  ]);
  const sources = await selectSources(db);
  if (sources.length > 0) console.log(tableOf(sources));
  if (!sources.some(({ kind }) => kind === 'roads')) {
    console.error('No roads are installed. Add some with `scenic maps import PATH` or `scenic maps download REGION`.');
  }
  for (const { id, heldBecause } of await selectHeldRoutes(db)) {
    console.error(`The curated route ${id} is held back: ${heldBecause}.`);
  }
}

async function add(installation: Installation, additions: MapAdditions): Promise<void> {
  const { addMaps } = await import('../maps/maps');
  const isChanged = await withProgress((progress) => addMaps(installation, additions, progress));
  if (!isChanged) console.error('The map is unchanged.');
  await printMaps(installation);
}

const download = (named: string[], options: DataOptions & RouteChoice) =>
  withInstallation(options, async (installation) => {
    const { chooseRegions } = await import('./download');
    const regions = await chooseRegions(installation, named, options);
    if (regions.length > 0) await add(installation, { regions });
  });

const remove = (names: string[], options: DataOptions) =>
  withInstallation(options, async (installation) => {
    const { removeMaps } = await import('../maps/maps');
    await withProgress((progress) => removeMaps(installation, names, progress));
    await printMaps(installation);
  });

export function mapsCommand(): Command {
  const maps = new Command('maps').description('add, list and remove maps; a running server changes over by itself');
  const subcommand = (name: string, description: string) =>
    maps.command(name).description(description).addOption(dataOption());

  subcommand('import', 'add map files to those that are installed')
    .argument('<path...>', 'an .osm.pbf, a roads .geojson, an .hgt (also .zip or .gz), or a folder of them')
    .action((paths: string[], options: DataOptions) =>
      withInstallation(options, (installation) => add(installation, { paths })),
    );
  subcommand('download', 'add or update regions from Geofabrik, with the elevation tiles under them')
    .argument('[region...]', 'an id such as andorra, wales or baden-wuerttemberg')
    .option('--for <route...>', 'the regions that these curated routes need, by id or name')
    .option('--catalogue', 'the regions that all curated routes need: tens of gigabytes')
    .option('--yes', 'do not ask after showing the size')
    .action(download);
  subcommand('list', 'show what is installed').action((options: DataOptions) => withInstallation(options, printMaps));
  subcommand('remove', 'take regions or elevation tiles out of the map')
    .argument('<name...>', 'as `maps list` shows it')
    .action(remove);
  return maps;
}
