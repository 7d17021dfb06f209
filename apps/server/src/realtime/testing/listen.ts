import type { ServerEvents } from '@scenic/core/chat/events';
import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** An open socket, with the texts of the messages and the ids of the changed clubs that it has heard of. */
export async function listen(url: string, token: string | undefined, ca?: string) {
  const socket: Socket<ServerEvents> = io(url, { transports: ['websocket'], auth: { token }, reconnection: false, ca });
  onTestFinished(() => void socket.close());
  const texts: string[] = [];
  const changes: string[] = [];
  socket.on('message', ({ text }) => texts.push(text)).on('clubChanged', ({ clubId }) => changes.push(clubId));
  await new Promise<void>((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return { socket, texts, changes };
}
