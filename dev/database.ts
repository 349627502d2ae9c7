import { Client, DatabaseError, escapeIdentifier } from "pg";

const DATABASE_URL =
  process.env.DATABASE_URL || "postgres://postgres:postgres@127.0.0.1:5432/cubeslip_dev";

const CONNECT_TIMEOUT_MS = 10_000;

// PostgreSQL's error codes.
const NO_SUCH_DATABASE = "3D000";
const NOT_PERMITTED = "42501";

/** The address of another database on the same PostgreSQL. */
export function urlOfDatabase(name: string, url = DATABASE_URL): string {
  const address = parseAddress(url);
  address.pathname = name;
  return address.href;
}

/** Creates the database if it is missing. A failure's message is one line that says what to do. */
export async function ensureDatabase(url = DATABASE_URL): Promise<string> {
  const address = parseAddress(url);
  try {
    await runStatement(url, "SELECT").catch((error: unknown) => {
      if (!(error instanceof DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
      return runStatement(urlOfDatabase("postgres", url), `CREATE DATABASE ${quotedName(address)}`);
    });
    return url;
  } catch (cause) {
    throw new Error(`PostgreSQL at ${address.host} ${adviceFor(cause, address)}`, { cause });
  }
}

export async function dropDatabase(url: string): Promise<void> {
  const name = quotedName(parseAddress(url));
  await runStatement(urlOfDatabase("postgres", url), `DROP DATABASE ${name} WITH (FORCE)`);
}

function adviceFor(error: unknown, address: URL): string {
  if (error instanceof DatabaseError && error.code === NOT_PERMITTED) {
    return `does not let this user create or use ${quotedName(address)}. Set DATABASE_URL to a user with CREATEDB.`;
  }
  // pg reports a missing password itself, before PostgreSQL can refuse it.
  if (error instanceof DatabaseError || (error instanceof Error && /SASL/.test(error.message))) {
    return `refused the login (${error.message}). Set DATABASE_URL to a user and password that it accepts.`;
  }
  return "does not answer. Start it, or set DATABASE_URL to one that is running.";
}

function parseAddress(url: string): URL {
  if (/^postgres(ql)?:\/\//.test(url) && URL.canParse(url)) return new URL(url);
  throw new Error("DATABASE_URL must look like postgres://user:password@host:5432/database.");
}

function quotedName(address: URL): string {
  return escapeIdentifier(decodeURIComponent(address.pathname.slice(1)));
}

/** Runs one statement on a connection of its own. */
export async function runStatement(url: string, statement: string, values?: unknown[]) {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  try {
    await client.connect();
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}
