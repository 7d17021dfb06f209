import { jest } from '@jest/globals';

type Reply = (body: never, query: URLSearchParams) => unknown;

/** Answers these paths, and is out of reach for all others. The browser tests use the real server. */
export function fakeServer(replies: Record<string, Reply>): void {
  globalThis.fetch = jest.fn<typeof fetch>(async (url, init) => {
    const { pathname, searchParams } = new URL(String(url));
    if (!(pathname in replies)) throw new TypeError('Network request failed');
    return new Response(
      JSON.stringify(replies[pathname](JSON.parse(String(init?.body ?? null)) as never, searchParams)),
    );
  });
}
