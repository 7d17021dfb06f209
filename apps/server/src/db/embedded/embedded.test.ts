import path from 'node:path';
import pg from 'pg';
import { pino } from 'pino';
import { afterAll, beforeAll, describe, expect, inject, test } from 'vitest';
import { givenStoredData } from '../../testing/templates';
import { type Engine, startEngine } from './engine';
import { type Gateway, openGateway } from './gateway';

const STATEMENT_LIMIT_MS = 4000;
const IDLE_LIMIT_MS = 1500;

describe.runIf(!inject('postgresUrl'))('the embedded database', () => {
  let engine: Engine;
  let gateway: Gateway;
  let pool: pg.Pool;
  const connection = (user: string) => ({ host: '127.0.0.1', port: gateway.port, user });
  const notes = async () => (await pool.query('select note from notes order by note')).rows.map(({ note }) => note);

  async function inTransaction(statement: string): Promise<pg.Client> {
    const client = new pg.Client(connection(gateway.token)).on('error', () => {});
    await client.connect();
    await client.query(`begin; ${statement}`);
    return client;
  }

  beforeAll(async () => {
    engine = await startEngine(path.join((await givenStoredData()).dataDir, 'database'), STATEMENT_LIMIT_MS);
    gateway = await openGateway(engine, IDLE_LIMIT_MS, pino({ level: 'silent' }));
    pool = new pg.Pool(connection(gateway.token)).on('error', () => {});
    await pool.query("create table notes (note text); insert into notes values ('kept')");
  });

  afterAll(async () => {
    await pool.end();
    await gateway.close();
    await engine.close();
  });

  test('admits nobody without the token', async () => {
    await expect(new pg.Client(connection('0'.repeat(gateway.token.length))).connect()).rejects.toThrow('terminated');
  });

  test('gives each of many connections its own answers, errors and large values included', async () => {
    const texts = Array.from({ length: 40 }, (_, index) => String(index).repeat(1 + index * 3000));
    const answers = await Promise.all(
      texts.map((text, index) =>
        pool.query('select $1::text as text, 1 / $2::int', [text, index % 4]).then(
          ({ rows }) => rows[0].text,
          ({ code }) => code,
        ),
      ),
    );
    expect(answers).toEqual(texts.map((text, index) => (index % 4 === 0 ? '22012' : text)));
  });

  test("keeps one connection out of another's transaction", async () => {
    const client = await inTransaction("insert into notes values ('draft')");
    const seen = notes();
    await client.query('rollback');
    await client.end();
    expect(await seen).toEqual(['kept']);
  });

  test('rolls back a transaction that falls silent, so that the others go on', async () => {
    await inTransaction("insert into notes values ('abandoned')");
    expect(await notes()).toEqual(['kept']);
  });

  test('is restarted when a statement hangs, and loses nothing that was committed', async () => {
    await pool.query("insert into notes values ('last')");
    await expect(pool.query('do $$ begin loop end loop; end $$')).rejects.toThrow('terminated');
    expect(await notes()).toEqual(['kept', 'last']);
  });
});
