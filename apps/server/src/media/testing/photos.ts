import { randomUUID } from 'node:crypto';
import { UploadedSchema } from '@scenic/core/media/contract';
import sharp, { type Sharp } from 'sharp';
import * as v from 'valibot';
import type { TestServer } from '../../testing/startTestServer';

interface Caller {
  token: string;
}

export const picture = (width = 40, height = 30): Sharp =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export const fetchAs = (server: TestServer, { token }: Caller, path: string, init?: RequestInit): Promise<Response> =>
  fetch(server.url + path, { ...init, headers: { authorization: `Bearer ${token}`, ...init?.headers } });

export const upload = (server: TestServer, user: Caller, bytes: Uint8Array, id = randomUUID()): Promise<Response> =>
  fetchAs(server, user, `/media?id=${id}`, { method: 'PUT', body: new Uint8Array(bytes) });

export async function givenPhoto(server: TestServer, user: Caller, image = picture().jpeg()): Promise<string> {
  return v.parse(UploadedSchema, await (await upload(server, user, await image.toBuffer())).json()).key;
}
