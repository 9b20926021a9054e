import type { TestProject } from 'vitest/node';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../../dev/server/databaseAdmin';
import { exitWithStartupError } from '../../../dev/server/startupErrors';
import { runWithDatabase } from '../../src/db/database';
import { migrateDatabase } from '../../src/db/migrate';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateUrl =
    await createTemporaryDatabase().catch(exitWithStartupError);
  await runWithDatabase(templateUrl, migrateDatabase);
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}

declare module 'vitest' {
  interface ProvidedContext {
    templateUrl: string;
  }
}
