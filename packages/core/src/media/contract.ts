import * as v from 'valibot';
import { withSession } from '../api/session';
import { UuidSchema } from '../api/text';

export const PHOTO_LIMITS = { bytes: 15 * 1024 * 1024, pixels: 64_000_000 } as const;

/** The longer side of the two copies that are kept. */
export const PHOTO_SIDE_PX = { full: 2048, feed: 1080 } as const;
export type PhotoSize = keyof typeof PHOTO_SIDE_PX;

export const PhotoKeySchema = v.pipe(
  v.string(),
  v.regex(/^posts\/[0-9a-f-]{36}\/[0-9a-f-]{36}\.jpg$/, 'Expected a key that PUT /media gave'),
);

export const UploadQuerySchema = v.object({ id: UuidSchema });
export const UploadedSchema = v.object({ key: PhotoKeySchema });
export const PhotoQuerySchema = v.object({ size: v.optional(v.picklist(['full', 'feed']), 'full') });

/** For the OpenAPI document only: these carry bytes, so they are plain routes. */
export const mediaContract = {
  upload: withSession
    .route({ method: 'PUT', path: '/media', inputStructure: 'detailed', summary: 'Stores a JPEG, PNG or WebP, once' })
    .input(v.object({ query: UploadQuerySchema, body: v.blob() }))
    .output(UploadedSchema),
  read: withSession
    .route({ method: 'GET', path: '/media/{+key}', summary: 'A photo as JPEG, for the audience of its post' })
    .input(v.object({ key: PhotoKeySchema, ...PhotoQuerySchema.entries })),
  exportAccount: withSession.route({
    method: 'GET',
    path: '/me/export',
    summary: 'All that is stored about the caller, as a ZIP file',
  }),
};
