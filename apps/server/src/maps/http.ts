import { api } from '../http/context';
import { isFromStarter } from './mapSource';

export const mapsHandlers = api.maps.router({
  installed: api.maps.installed.handler(({ context }) => {
    const { key = null, bounds = null, sources = [] } = context.map.current() ?? {};
    const regions = sources.filter(({ kind }) => kind === 'roads').map(({ name }) => name);
    return { build: key, bounds, isStarter: sources.some(isFromStarter), regions };
  }),
});
