import { boundsBox, FONT_NAMES, MAX_ZOOM, type MapStyle, mapStyle, SCHEMES, TERRAIN_TILE } from '@scenic/basemap';
import { Refusal } from '@scenic/core/api/errors';
import { describeIssue } from '@scenic/core/api/issues';
import { queryList, queryNumber } from '@scenic/core/api/query';
import { BoundsSchema } from '@scenic/core/geo/latLng';
import { LanguageSchema } from '@scenic/core/profile/settings';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { RateLimit } from '../http/rateLimits';
import { guestKey } from '../http/rateLimits';
import { noMapInstalled } from '../maps/builds';
import { addDownloads } from '../offline/http';
import type { Services } from '../services';
import { type Drawer, startDrawer } from './drawer';
import { mapUrls } from './paths';

const PICTURES: RateLimit = { points: 1500, perS: 60 };
const MAX_PICTURE_PX = 1200;

const whole = (min: number, max: number) =>
  queryNumber(v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max)));
const scheme = v.optional(v.picklist(SCHEMES), 'light');

const tileSchema = (minZoom: number, maxZoom: number) =>
  v.pipe(
    v.object({ z: whole(minZoom, maxZoom), x: whole(0, Infinity), y: whole(0, Infinity) }),
    v.check(({ z, x, y }) => x < 2 ** z && y < 2 ** z, 'There is no such tile'),
  );

const VectorTileSchema = tileSchema(0, MAX_ZOOM);
const TerrainTileSchema = tileSchema(TERRAIN_TILE.minZoom, TERRAIN_TILE.maxZoom);
const StyleSchema = v.object({ scheme, language: v.optional(LanguageSchema, 'en') });
const GlyphsSchema = v.object({
  font: v.picklist(FONT_NAMES),
  first: v.pipe(whole(0, 65_280), v.multipleOf(256)),
});
const PictureSchema = v.pipe(
  v.object({
    bounds: v.pipe(
      queryList(v.pipe(v.string(), v.toNumber())),
      v.transform((edges): unknown => edges),
      BoundsSchema,
    ),
    width: whole(16, MAX_PICTURE_PX),
    height: whole(16, MAX_PICTURE_PX),
    scheme,
  }),
  v.check(({ bounds, width, height }) => {
    const [minX, minY, maxX, maxY] = boundsBox(bounds);
    return maxX - minX > 1e-6 && Math.abs(Math.log(((maxY - minY) * width) / ((maxX - minX) * height))) < 0.5;
  }, 'Expected bounds of about the shape of the picture'),
);

function read<Schema extends v.GenericSchema>(
  schema: Schema,
  { params, query }: FastifyRequest,
): v.InferOutput<Schema> {
  const parsed = v.safeParse(schema, { ...(query as object), ...(params as object) });
  if (!parsed.success) throw new Refusal('BAD_REQUEST', describeIssue(parsed.issues[0]).message);
  return parsed.output;
}

async function fetchUnderlay(url: string): Promise<MapStyle> {
  const reply = await fetch(url, { signal: AbortSignal.timeout(5000) });
  if (!reply.ok) throw new Error(`The basemap style answered ${reply.status}`);
  return (await reply.json()) as MapStyle;
}

export async function addTiles(app: FastifyInstance, services: Services): Promise<void> {
  const { map, settings, limits, log } = services;
  const current = await map.keep(startDrawer, (drawer) => drawer.close());
  function drawer(): Drawer {
    const found = current();
    if (!found) throw noMapInstalled();
    return found;
  }

  addDownloads(app, services, drawer);

  /** A URL that names the build in use never changes its answer. One from an older style gets today's map, briefly. */
  function cacheFor({ params }: FastifyRequest, reply: FastifyReply): FastifyReply {
    const isOfThisBuild = (params as { build?: string }).build === drawer().buildKey;
    return reply.header('cache-control', isOfThisBuild ? 'public, max-age=2592000, immutable' : 'public, max-age=600');
  }
  const asProtobuf = (reply: FastifyReply) => reply.type('application/x-protobuf').header('content-encoding', 'gzip');

  let underlay: MapStyle | undefined;
  app.get('/map/style.json', async (request, reply) => {
    const options = read(StyleSchema, request);
    if (settings.SCENIC_UNDERLAY_URL) {
      underlay ??= await fetchUnderlay(settings.SCENIC_UNDERLAY_URL).catch((err: unknown) => {
        log.warn({ err }, 'The underlay style could not be fetched, so our own map shows');
        return undefined;
      });
    }
    const { buildKey, terrainBounds } = drawer();
    const urls = mapUrls(`${request.protocol}://${request.host}`, buildKey, options.scheme);
    reply.header('cache-control', 'no-cache');
    return mapStyle({ ...options, urls, terrainBounds, underlay });
  });

  app.get('/map/:build/tiles/:z/:x/:y.mvt', async (request, reply) => {
    const tile = await drawer().draw('vectorTile', read(VectorTileSchema, request));
    return asProtobuf(cacheFor(request, reply)).send(tile);
  });

  app.get('/map/:build/terrain/:z/:x/:y.webp', async (request, reply) => {
    const tile = await drawer().draw(
      'terrainTile',
      read(TerrainTileSchema, request),
      read(StyleSchema, request).scheme,
    );
    return cacheFor(request, reply).type('image/webp').send(tile);
  });

  app.get('/map/:build/glyphs/:font/:first-:last.pbf', async (request, reply) => {
    const { font, first } = read(GlyphsSchema, request);
    const glyphs = await drawer().draw('glyphs', font, first);
    return asProtobuf(cacheFor(request, reply)).send(glyphs);
  });

  app.get('/map/picture.webp', async (request, reply) => {
    const { bounds, width, height, scheme } = read(PictureSchema, request);
    await limits.spend(PICTURES, guestKey(request.ip));
    const picture = await drawer().draw('picture', bounds, { width, height }, scheme);
    return cacheFor(request, reply).type('image/webp').send(picture);
  });
}
