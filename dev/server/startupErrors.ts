import { MapImportError } from '@bavn/server/src/places/osm/elements';
import { getDevDatabaseUrl } from './databaseAdmin';

/** A missing prerequisite. The message is one line that says what to do. */
export class PrerequisiteError extends Error {}

/** Returns one line for a missing prerequisite, or `undefined` for any other error. */
function describeStartupError(error: unknown): string | undefined {
  if (error instanceof PrerequisiteError || error instanceof MapImportError) {
    return error.message;
  }
  if (!URL.canParse(getDevDatabaseUrl())) {
    return 'DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:5432/DATABASE.';
  }
  const { host, username } = new URL(getDevDatabaseUrl());
  const credentialsMessage = `PostgreSQL at ${host} refused the user "${username}" or the password. Set DATABASE_URL to valid credentials.`;
  // pg gives no error code when the URL has no password.
  if (String(error).includes('client password must be')) {
    return credentialsMessage;
  }
  const { code, port } = error as { code?: string; port?: number };
  switch (code) {
    case 'ECONNREFUSED':
    case 'ENOTFOUND':
      return `PostgreSQL does not answer at ${host}. Start it, or set DATABASE_URL to a running server.`;
    case '28P01':
    case '28000':
      return credentialsMessage;
    case '42501':
      return `The PostgreSQL user "${username}" lacks a privilege. Set DATABASE_URL to a user with CREATEDB.`;
    case 'EADDRINUSE':
      return `Port ${port} is in use. Stop the other process, or set PORT to a free port.`;
    default:
      return undefined;
  }
}

export function exitWithStartupError(error: unknown): never {
  console.error(describeStartupError(error) ?? error);
  process.exit(1);
}
