import type { Config } from './config';
import type { Database } from './db/tables';
import type { EventBus } from './events/bus';
import type { LabelStore } from './labels/store';

/** What every route works with. */
export interface ServerContext {
  config: Config;
  db: Database;
  /** The only source of the time, so that tests can move it. */
  clock: () => Date;
  events: EventBus;
  labels: LabelStore;
}
