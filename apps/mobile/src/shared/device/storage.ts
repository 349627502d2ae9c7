export type Bytes = Uint8Array<ArrayBuffer>;

export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs several statements that take no parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, params: SqlValue[]): Promise<{ changes: number }>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface Sqlite {
  open(fileName: string): Promise<SqliteConnection>;
  /** Deletes a closed database. */
  remove(fileName: string): Promise<void>;
}

/** A folder of files. It comes into being with its first write. */
export interface Folder {
  /** The file appears whole or not at all. Resolves to its address. */
  write(name: string, bytes: Bytes): Promise<string>;
  read(name: string): Promise<Bytes | null>;
  /** An address for showing or sharing the file. It can change between launches: never store it. */
  uriOf(name: string): Promise<string | null>;
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
  removeAll(): Promise<void>;
}

export interface Files {
  /** Kept until the app deletes it. */
  documents(folderName: string): Folder;
  /** The system may empty it when space runs short. */
  cache(folderName: string): Folder;
}

export interface Secrets {
  /** Rejects when the store cannot be read, as on a locked iPhone. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
