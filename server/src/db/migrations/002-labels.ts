import { sql, type Kysely } from 'kysely';

// SQLite keeps bytes as they are under any type name, so PostgreSQL's `bytea` serves both.
const STATEMENTS = [
  `create table label_sets (
    set_id text primary key,
    rank text not null,
    file text not null,
    facts text not null,
    identity text,
    product_key text,
    basis text not null
  )`,
  `create table label_texts (
    set_id text not null,
    rank text not null,
    body bytea not null,
    primary key (set_id, rank)
  )`,
  `create table label_evidence (
    set_id text primary key,
    rank text not null,
    basis text not null,
    body bytea not null
  )`,
  'create table label_files (path text primary key, stamp text not null)',
  'create table label_state (name text primary key, value text not null)',
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
