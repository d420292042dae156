import type PgBoss from 'pg-boss';

export const BACKUP_FORMAT = 1;
/** Holds manifest.json, and one gzipped file of JSON lines per table. */
export const TABLES_FOLDER = 'backup-tables';
/** What DATA_DIR holds that cannot be made again. */
export const KEPT_FOLDERS = ['secrets', 'photos', 'mail'];

/** Rows are saved as JSON, so a backup of either kind of database restores into the other. */
export interface Manifest {
  format: number;
  migrations: string[];
  tables: { name: string; rows: number }[];
  queues: PgBoss.Queue[];
  /** Work not yet done: webhooks, mail, photos to read. */
  jobs: PgBoss.JobInsert[];
}

export type Progress = (step: string, done: number) => void;

export interface Totals {
  rows: number;
  files: number;
}
