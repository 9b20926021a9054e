import type { AccountExport, ProblemReportRequest } from '@bavn/protocol';
import { bavnApi } from './bavnApi';

export const accountApi = bavnApi.injectEndpoints({
  endpoints: build => ({
    exportAccount: build.mutation<AccountExport, { pin: string }>({
      query: body => ({ method: 'POST', url: '/me/export', body }),
    }),
    deleteAccount: build.mutation<void, { pin: string }>({
      query: body => ({ method: 'DELETE', url: '/me', body }),
    }),
    createProblemReport: build.mutation<void, ProblemReportRequest>({
      query: body => ({ method: 'POST', url: '/problem-reports', body }),
    }),
  }),
});
