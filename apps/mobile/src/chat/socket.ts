import type { ServerEvents } from '@scenic/core/chat/events';
import { onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';
import { useAccount } from '../account/accountStore';
import { queries } from '../api/client';
import { queryClient } from '../api/connection';
import { sessionToken } from '../api/send';
import { serverUrl } from '../api/serverUrl';
import { DRIVES } from '../groupDrives/driveQueries';
import { receive } from './history';
import { messageSender } from './unsent';

const RETRY_MS = 15_000;

export const useSocket = create<{ isDown: boolean }>(() => ({ isDown: false }));

function outdate(...keys: readonly (readonly unknown[])[]): void {
  for (const queryKey of keys) void queryClient.invalidateQueries({ queryKey });
}

const CLUBS = [queries.clubs.list.key(), queries.clubs.get.key()];

const catchUp = () => outdate(...CLUBS, ...DRIVES, queries.clubs.members.key(), queries.chat.key());

/** Keeps clubs, their chats and their drives current for as long as a driver is signed in. */
export function followClubs(): void {
  const socket: Socket<ServerEvents> = io(serverUrl, {
    transports: ['websocket'],
    autoConnect: false,
    reconnectionDelayMax: RETRY_MS,
    auth: (give) => give({ token: sessionToken() }),
  });
  // A socket outlives a lost network in silence, so it is opened anew at each change.
  function reconnect() {
    socket.disconnect();
    useSocket.setState({ isDown: !onlineManager.isOnline() });
    if (useAccount.getState().profile && onlineManager.isOnline()) socket.connect();
  }
  function onDown() {
    useSocket.setState({ isDown: true });
    if (socket.active) return;
    // Socket.IO gives up when the server refuses it. If the session has ended, this call finds out.
    outdate(...CLUBS);
    setTimeout(() => socket.active || reconnect(), RETRY_MS);
  }

  socket.on('connect', () => {
    useSocket.setState({ isDown: false });
    catchUp();
    void messageSender.send();
  });
  socket.on('connect_error', onDown);
  socket.on('disconnect', (reason) => reason !== 'io client disconnect' && onDown());
  socket.on('clubChanged', catchUp);
  socket.on('message', (message) => {
    void receive(message);
    outdate(...CLUBS);
  });

  onlineManager.subscribe(reconnect);
  useAccount.subscribe((now, before) => now.profile?.id !== before.profile?.id && reconnect());
  messageSender.start();
  reconnect();
}
