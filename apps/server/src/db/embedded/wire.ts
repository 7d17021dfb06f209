/** The little of PostgreSQL's wire protocol that the gateway needs. */

export function wireMessage(type: string, body: string): Buffer {
  const message = Buffer.alloc(5 + Buffer.byteLength(body));
  message.write(type);
  message.writeInt32BE(message.length - 1, 1);
  message.write(body, 5);
  return message;
}

export const query = (text: string): Buffer => wireMessage('Q', `${text}\0`);

export const WELCOME = Buffer.concat([wireMessage('R', '\0\0\0\0'), wireMessage('Z', 'I')]);

const READY_AND_IDLE = wireMessage('Z', 'I');

/** Whether a reply leaves no transaction open. */
export const endsIdle = (reply: Buffer): boolean => reply.subarray(-READY_AND_IDLE.length).equals(READY_AND_IDLE);

const MAX_STARTUP_BYTES = 1000;
const AWAITS_REPLY = new Set(['Q', 'S', 'H'].map((type) => type.charCodeAt(0)));
const TERMINATE = 'X'.charCodeAt(0);

/** The `user` that a start-up message names. */
export function userOf(startup: Buffer): string {
  const fields = startup.toString('utf8', 8).split('\0');
  return fields.find((_, index) => index % 2 === 1 && fields[index - 1] === 'user') ?? '';
}

/** Cuts a client's bytes into its start-up message, and then runs of messages that each wait for one reply. */
export async function* requestsOf(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let waiting: Buffer[] = [];
  let waitingBytes = 0;
  let neededBytes = 5;
  let run: Buffer[] = [];
  let started = false;

  for await (const chunk of chunks) {
    waiting.push(chunk);
    waitingBytes += chunk.length;
    while (waitingBytes >= neededBytes) {
      const bytes = waiting.length === 1 ? waiting[0] : Buffer.concat(waiting);
      const size = started ? 1 + bytes.readUInt32BE(1) : bytes.readUInt32BE(0);
      if (size < 5 || (started ? bytes[0] === TERMINATE : size > MAX_STARTUP_BYTES)) return;
      if (bytes.length < size) {
        [waiting, neededBytes] = [[bytes], size];
        break;
      }
      run.push(bytes.subarray(0, size));
      [waiting, waitingBytes, neededBytes] = [[bytes.subarray(size)], bytes.length - size, 5];
      if (started && !AWAITS_REPLY.has(bytes[0])) continue;
      yield Buffer.concat(run);
      [run, started] = [[], true];
    }
  }
}
