import { execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { postgresBinPath } from '@scenic/core/testing/needs';

export interface PostgresCluster {
  /** Of the database `postgres`. */
  url: string;
  restart(): void;
  remove(): void;
}

const idOfPostgres = (flag: string) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));

/** A throw-away cluster that listens only on a socket in its own folder. */
export function startPostgresCluster(): PostgresCluster {
  const folder = mkdtempSync(path.join(tmpdir(), 'scenic-pg-'));
  // PostgreSQL refuses to run as root.
  const account = process.getuid?.() === 0 ? { uid: idOfPostgres('-u'), gid: idOfPostgres('-g') } : undefined;
  if (account) chownSync(folder, account.uid, account.gid);
  const run = (program: string, ...args: string[]) =>
    execFileSync(path.join(postgresBinPath!, program), ['-D', 'data', ...args], { ...account, cwd: folder });

  const options = `-F -c listen_addresses='' -c unix_socket_directories='${folder}' -c max_connections=300`;
  run('initdb', '--no-sync', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--locale=C.UTF-8');
  run('pg_ctl', '-l', 'log', '-o', options, 'start');
  return {
    url: `postgres://postgres@localhost/postgres?host=${encodeURIComponent(folder)}`,
    restart: () => void run('pg_ctl', '-l', 'log', '-m', 'fast', 'restart'),
    remove() {
      run('pg_ctl', '-m', 'immediate', 'stop');
      rmSync(folder, { recursive: true });
    },
  };
}
