import type { Message } from './contract';

/** What the server sends over Socket.IO. Clients only listen there: all that they send goes through the HTTP API. */
export interface ServerEvents {
  message: (message: Message) => void;
  /** Its details, members, group drives or chat history are to be fetched again. */
  clubChanged: (change: { clubId: string }) => void;
}
