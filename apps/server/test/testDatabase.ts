import { createRandomDatabaseName, openLocalDatabase } from '../dev/localDatabase';

export function createTestDatabase() {
  return openLocalDatabase(createRandomDatabaseName());
}
