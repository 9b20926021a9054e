import type { TestProject } from 'vitest/node';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../../dev/server/databaseAdmin';
import { connectDatabase } from '../../src/db/database';
import { migrateDatabase } from '../../src/db/migrate';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateUrl = await createTemporaryDatabase();
  const db = connectDatabase(templateUrl, console.error);
  await migrateDatabase(db);
  await db.destroy();
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}

declare module 'vitest' {
  interface ProvidedContext {
    templateUrl: string;
  }
}
