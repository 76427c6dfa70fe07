import {userInfo} from 'node:os';
import pg from 'pg';

import {databaseErrorOf} from '../server/src/shared/database/errors';
import {withClient} from '../server/src/shared/database/migrate';

const UNKNOWN_DATABASE = '3D000';

/** `DATABASE_URL` or the local server, as the signed-in user unless it names another, as psql does. */
export const databaseUrl = (name?: string) => {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost:5432/turnwell_dev');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = name ?? url.pathname;
  return url.href;
};

const administer = (statement: string) =>
  withClient(databaseUrl('postgres'), client => client.query(statement));

const nameIn = (url: string) =>
  pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

export const createDatabaseIfMissing = (url: string, templateUrl = databaseUrl('template0')) =>
  withClient(url, async () => {}).catch(async error => {
    if (databaseErrorOf(error)?.code !== UNKNOWN_DATABASE) {
      throw error;
    }
    await administer(
      `create database ${nameIn(url)} template ${nameIn(templateUrl)} encoding 'UTF8'`,
    );
  });

export const dropDatabase = async (url: string) => {
  await administer(`drop database if exists ${nameIn(url)} with (force)`);
};
