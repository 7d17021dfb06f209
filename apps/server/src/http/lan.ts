import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import type { Server as HttpServer } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { generate } from 'selfsigned';
import { replaceFile } from '../files';

const DAY_MS = 86_400_000;
/** iOS refuses a certificate that is valid for longer than 825 days. */
const VALID_DAYS = 365;
const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vboxnet|utun|tun|vEthernet)/;

/** This machine's IPv4 addresses, with those that a phone is likely to reach first. */
export function lanAddresses(): string[] {
  return Object.entries(networkInterfaces())
    .sort(([a], [b]) => Number(VIRTUAL_INTERFACE.test(a)) - Number(VIRTUAL_INTERFACE.test(b)))
    .flatMap(([, addresses = []]) => addresses)
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

/** The certificate and its key. They are kept, so that a phone that has accepted them is not asked again. */
async function certificateFor(addresses: string[], file: string): Promise<string> {
  const kept = await readFile(file, 'utf8').catch(() => undefined);
  if (kept) {
    const certificate = new X509Certificate(kept);
    const isFresh = Date.parse(certificate.validTo) > Date.now() + 7 * DAY_MS;
    if (isFresh && addresses.every((address) => certificate.checkIP(address))) return kept;
  }
  const made = await generate([{ name: 'commonName', value: 'Scenic Driving Route' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notAfterDate: new Date(Date.now() + VALID_DAYS * DAY_MS),
    extensions: [
      { name: 'extKeyUsage', serverAuth: true },
      { name: 'subjectAltName', altNames: addresses.map((ip) => ({ type: 7, ip })) },
    ],
  });
  const pem = `${made.cert}\n${made.private}`;
  await replaceFile(file, pem);
  return pem;
}

export interface LanListener {
  urls: string[];
  close(): void;
}

export interface LanOptions {
  host: string;
  port: number;
  /** What phones will call it by. */
  addresses: string[];
  dataDir: string;
}

/** Answers over HTTPS whatever `inner` answers, since a phone's browser gives its position only to HTTPS pages. */
export async function listenOnLan(
  inner: HttpServer,
  { host, port, addresses, dataDir }: LanOptions,
): Promise<LanListener> {
  const pem = await certificateFor(addresses, path.join(dataDir, 'lan-certificate.pem'));
  const server = createServer({ key: pem, cert: pem })
    .on('request', (request, response) => inner.emit('request', request, response))
    .on('upgrade', (request, socket, head) => inner.emit('upgrade', request, socket, head) || socket.destroy());
  await once(server.listen(port, host), 'listening');
  return {
    urls: addresses.map((address) => `https://${address}:${(server.address() as AddressInfo).port}`),
    close: () => server.close().closeAllConnections(),
  };
}
