import { randomUUID } from 'node:crypto';
import type { NewPost, Post } from '@scenic/core/feed/contract';
import { offsetByM } from '@scenic/core/geo/measure';
import { directionsAlong } from '@scenic/core/testing/directionsAlong';
import { givenPhoto } from '../../media/testing/photos';
import type { TestServer } from '../../testing/startTestServer';
import type { TestUser } from '../../testing/users';

export const HOME = { lat: 42.5, lng: 1.5 };
export const FROM_HOME = directionsAlong([HOME, offsetByM(HOME, 0, 10_000)]);

export async function givenPost(server: TestServer, author: TestUser, post: Partial<NewPost> = {}): Promise<Post> {
  const photoKeys = [await givenPhoto(server, author)];
  return author.client.feed.create({ id: randomUUID(), caption: 'Over the pass', photoKeys, ...post });
}
