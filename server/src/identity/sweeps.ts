import type { ServerContext } from '../context';
import { hasOpenUploads } from './uploadSessions';

export const identitySweeps = {
  deleteExpiredAssertions: ({ db, clock }: ServerContext) =>
    db.deleteFrom('assertions').where('expiresAt', '<=', clock.now()).execute(),

  deleteFinishedUploadSessions: ({ db, clock }: ServerContext) =>
    db
      .deleteFrom('sessions')
      .where('isUploadOnly', '=', true)
      .where(expression => expression.not(hasOpenUploads(clock.now())))
      .execute(),
};
