import type { Adapters } from '@/adapters/types';
import { type Database, prepareDatabase } from '@/db/database';

import { type ChangeNotifier, createChangeNotifier } from './changeNotifier';

export { NewerDatabaseError } from '@/db/migrations';

/** The first parameter of every use case. */
export interface ServiceContext {
  adapters: Adapters;
  database: Database;
  changes: ChangeNotifier;
}

const contexts = new WeakMap<Adapters, Promise<ServiceContext>>();

async function createServiceContext(adapters: Adapters): Promise<ServiceContext> {
  const database = await prepareDatabase(await adapters.openDatabase());
  return { adapters, database, changes: createChangeNotifier() };
}

/**
 * Returns the one context of `adapters`, so that screens and background handlers share a database queue.
 * After a failure the next call tries again.
 */
export function openServiceContext(adapters: Adapters): Promise<ServiceContext> {
  let context = contexts.get(adapters);
  if (!context) {
    context = createServiceContext(adapters);
    contexts.set(adapters, context);
    context.catch(() => contexts.delete(adapters));
  }
  return context;
}
