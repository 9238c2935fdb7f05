import { workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

// A passive checkpoint copies the log into the file, and keeps no reader or writer waiting meanwhile.
const connection = new Sqlite(workerData as string, { fileMustExist: true });
connection.pragma('synchronous = FULL');
connection.pragma('wal_checkpoint(passive)');
connection.close();
