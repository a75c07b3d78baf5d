import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './tables';

const MARK = '\0';
const placeholders = new Proxy({}, { get: (_, name) => MARK + String(name) });

/**
 * A query of the busiest routes, whose SQL is built once: building it costs more than SQLite takes to run it.
 * `build` gets placeholders, so it may only pass each of its values on, whole.
 */
export function precompiled<Values extends object, Row>(
  build: (db: Database, values: Values) => Compilable<Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  return async (db, values) => {
    const { adapter } = db.getExecutor();
    let query = byDialect.get(adapter);
    if (!query) byDialect.set(adapter, (query = build(db, placeholders as Values).compile()));
    const parameters = query.parameters.map((parameter) =>
      typeof parameter === 'string' && parameter.startsWith(MARK)
        ? values[parameter.slice(1) as keyof Values]
        : parameter,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
