import type { pageQuerySchema } from '@medq/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { z } from 'zod';

export type Page = z.infer<typeof pageQuerySchema>;

export function newestFirst<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  table: 'questions' | 'access_log' | 'collab_requests',
  { limit, before }: Page,
): SelectQueryBuilder<Tables, From, Row> {
  const [createdAt, id] = [sql.ref(`${table}.created_at`), sql.ref(`${table}.id`)];
  const last = sql`select created_at, id from ${sql.table(table)} as last where last.id = ${before}`;
  return (before ? query.where(sql<boolean>`(${createdAt}, ${id}) < (${last})`) : query)
    .orderBy(createdAt, 'desc')
    .orderBy(id, 'desc')
    .limit(limit);
}
