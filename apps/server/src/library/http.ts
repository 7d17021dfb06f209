import { DONE } from '@scenic/core/api/done';
import { nameFromRoads } from '@scenic/core/sharing/trim';
import { userApi, viewerApi } from '../accounts/access';
import { api } from '../http/context';
import { deleteSaved, listSaved, readTies, renameSaved, saveCopy, savePlanned } from './savedRoutes';
import { previewShared, publish, unpublish } from './sharing';

const { library } = userApi;

export const libraryHandlers = api.library.router({
  list: library.list.handler(({ input, context: { db, userId } }) => listSaved(db, userId, input.cursor)),
  create: library.create.handler(async ({ input, context: { db, userId } }) => {
    await savePlanned(db, userId, input);
    return { id: input.id };
  }),
  save: library.save.handler(async ({ input, context: { db, userId } }) => ({
    id: await saveCopy(db, userId, input.id, input.language),
  })),
  rename: library.rename.handler(async ({ input, context: { db, userId } }) => {
    await renameSaved(db, userId, input.id, input.name);
    return DONE;
  }),
  delete: library.delete.handler(async ({ input, context: { db, userId } }) => {
    await deleteSaved(db, userId, input.id);
    return DONE;
  }),
  previewShared: library.previewShared.handler(async ({ input, context: { db, userId } }) => {
    const directions = await previewShared(db, userId, input.id, input);
    return { name: nameFromRoads(directions), directions };
  }),
  publish: library.publish.handler(async ({ input, context: { db, userId } }) => ({
    publicId: await publish(db, userId, input.id, input.name, input),
  })),
  unpublish: library.unpublish.handler(async ({ input, context: { db, userId } }) => {
    await unpublish(db, userId, input.id);
    return DONE;
  }),
  ties: viewerApi.library.ties.handler(({ input, context: { db, viewerId } }) => readTies(db, input.id, viewerId)),
});
