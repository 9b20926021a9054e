import type { Generated } from 'kysely';

export interface ReportTables {
  problemReports: {
    id: Generated<string>;
    memberKey: number;
    text: string;
    appVersion: string;
    createdAt: Date;
  };
}
