import { sql, type Kysely } from 'kysely';

const profileDocuments = (table: string) => [
  `create table ${table} (
    id text primary key,
    profile_id text not null references profiles (id) on delete cascade,
    document text not null,
    created_at text not null
  )`,
  `create index ${table}_by_profile on ${table} (profile_id, created_at)`,
];

const STATEMENTS = [
  `create table users (
    id text primary key,
    email text unique,
    password_hash text not null,
    role text not null check (role in ('patient', 'pharmacist', 'admin')),
    locale text not null,
    units text not null,
    disclaimer_accepted_at text,
    created_at text not null,
    purge_at text
  )`,
  'create index users_to_purge on users (purge_at) where purge_at is not null',
  `create table credentials (
    user_id text primary key references users (id) on delete cascade,
    display_name text not null,
    credentials text not null,
    license_number text not null,
    license_state text not null,
    verified_at text
  )`,
  'create index verified_credentials on credentials (verified_at)',
  `create table sessions (
    token_hash text primary key,
    user_id text not null references users (id) on delete cascade,
    expires_at text not null
  )`,
  'create index sessions_by_user on sessions (user_id)',
  'create index sessions_by_expiry on sessions (expires_at)',
  `create table profiles (
    id text primary key,
    owner_id text not null references users (id) on delete cascade,
    revision text not null,
    fields text not null,
    created_at text not null
  )`,
  'create index profiles_by_owner on profiles (owner_id, created_at)',
  `create table entries (
    id text primary key,
    profile_id text not null references profiles (id) on delete cascade,
    list text not null check (list in ('medications', 'allergies', 'conditions')),
    position integer not null,
    fields text not null,
    created_at text not null,
    unique (profile_id, list, position)
  )`,
  // The long columns come last, since SQLite reads a row from its start.
  `create table questions (
    id text primary key,
    owner_id text not null references users (id) on delete cascade,
    profile_id text not null references profiles (id) on delete cascade,
    status text not null,
    created_at text not null,
    updated_at text not null,
    due_at text,
    claimed_by text references users (id) on delete set null,
    claimed_at text,
    text text not null,
    assessment text not null,
    context_snapshot text not null
  )`,
  'create index questions_by_owner on questions (owner_id, created_at, id)',
  'create index questions_by_profile on questions (profile_id, created_at, id)',
  'create index questions_in_review on questions (status, due_at) where due_at is not null',
  'create index questions_by_change on questions (updated_at) where due_at is not null',
  'create index questions_by_claim on questions (claimed_by) where claimed_by is not null',
  `create table messages (
    id text primary key,
    question_id text not null references questions (id) on delete cascade,
    position integer not null,
    author_id text references users (id) on delete set null,
    author_role text not null,
    created_at text not null,
    content text not null,
    unique (question_id, position)
  )`,
  'create index messages_by_author on messages (author_id) where author_id is not null',
  `create table reply_audit (
    id text primary key,
    signature text not null,
    body text not null,
    citations text not null,
    month text not null
  )`,
  `create table access_log (
    id text primary key,
    actor_id text not null,
    action text not null,
    subject_ids text not null,
    created_at text not null
  )`,
  'create index access_log_by_time on access_log (created_at, id)',
  ...profileDocuments('schedules'),
  ...profileDocuments('scans'),
  `create table collab_entries (
    id text primary key,
    title text not null,
    body text not null,
    published integer not null,
    created_at text not null
  )`,
  `create table collab_requests (
    id text primary key,
    user_id text not null references users (id) on delete cascade,
    message text not null,
    created_at text not null
  )`,
  'create index collab_requests_by_time on collab_requests (created_at, id)',
  'create index collab_requests_by_user on collab_requests (user_id)',
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
