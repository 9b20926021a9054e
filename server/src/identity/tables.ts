import type { Generated } from 'kysely';

export interface IdentityTables {
  sessions: {
    id: Generated<string>;
    memberKey: number;
    tokenHash: Buffer;
    /** A replaced session that may only upload to the alarms that it raised. */
    isUploadOnly: Generated<boolean>;
    createdAt: Date;
  };
}
