import { randomUUID } from 'node:crypto';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const defaultDatabaseUrl = 'postgres://postgres@127.0.0.1:5432/hoistline_dev?sslmode=disable';
const connectionTimeoutMs = 5000;
const missingDatabaseCode = '3D000';

export const getDatabaseUrl = () => process.env.DATABASE_URL || defaultDatabaseUrl;

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runStatement(connectionString: string, statement: string) {
  const client = new Client({ connectionString, connectionTimeoutMillis: connectionTimeoutMs });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

function runMaintenanceStatement(databaseUrl: string, statement: string) {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

/** The message leaves out the URL, which can hold a password. */
function throwSetupError(cause: Error & { code?: string }): never {
  throw new Error(
    `PostgreSQL is not usable (${cause.message || cause.code}). Start it, or set DATABASE_URL to a server on which the role can create databases. The default is ${defaultDatabaseUrl}`,
    { cause },
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  async function createMissingDatabase(error: unknown) {
    if (!(error instanceof DatabaseError && error.code === missingDatabaseCode)) throw error;
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }

  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throwSetupError(new Error('DATABASE_URL does not start with postgres://'));
  }
  await runStatement(databaseUrl, 'SELECT 1').catch(createMissingDatabase).catch(throwSetupError);
}

/** An empty database on the server of `DATABASE_URL`. */
export async function createTemporaryDatabase() {
  const name = `hoistline_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return { url, drop: () => runMaintenanceStatement(url, `DROP DATABASE ${name} WITH (FORCE)`) };
}
