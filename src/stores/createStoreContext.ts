import type { Services } from '../services/Services';
import { createLocalDatabase } from '../storage/localDatabase';
import { createRecordRepository } from '../storage/recordRepository';
import { createRecordsStore } from './recordsStore';
import type { StoreContext } from './StoreContext';

export function createStoreContext(services: Services): StoreContext {
  const database = createLocalDatabase(services.keyValueStore);
  const repository = createRecordRepository(database, services.clock);
  return { services, database, repository, records: createRecordsStore(repository) };
}
