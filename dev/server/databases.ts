import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';

import { createConnectionError } from '@kelok/server/db/connectDatabase';
import pg from 'pg';

import { getMediaDirectory } from './dataDirectories';

const DEFAULT_DATABASE_URL = 'postgres://kelok:kelok@127.0.0.1:5432/kelok';
const UNKNOWN_DATABASE_ERROR_CODE = '3D000';

/** Reads `DATABASE_URL` from the environment, then from `.env`, then uses the default. */
export function getDatabaseUrl(): string {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(databaseUrl)) {
    throw new Error(`DATABASE_URL is not a URL; the expected form is ${DEFAULT_DATABASE_URL}`);
  }
  return databaseUrl;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function connectClient(connectionString: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect();
  return client;
}

async function runMaintenanceSql(databaseUrl: string, sql: string): Promise<void> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres')).catch(
    (error: unknown) => Promise.reject(createConnectionError(databaseUrl, error)),
  );
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const template = templateUrl ? quoteDatabaseName(templateUrl) : 'template0';
  await runMaintenanceSql(
    databaseUrl,
    `create database ${quoteDatabaseName(databaseUrl)} template ${template} encoding 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await (await connectClient(databaseUrl)).end();
  } catch (error) {
    const isMissing =
      error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_ERROR_CODE;
    if (!isMissing) throw createConnectionError(databaseUrl, error);
    await createDatabase(databaseUrl);
  }
}

/** Creates a uniquely named database on the server of `DATABASE_URL`, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseName = `kelok_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await createDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceSql(databaseUrl, `drop database ${quoteDatabaseName(databaseUrl)}`);
  await rm(getMediaDirectory(databaseUrl), { recursive: true, force: true });
}
