import type { ChunkList, StoredChunk } from '@bavn/protocol';
import { historyApi } from './historyApi';

export const recordingsApi = historyApi.injectEndpoints({
  endpoints: build => ({
    getChunks: build.query<StoredChunk[], string>({
      query: alarmId => `/alarms/${alarmId}/recordings`,
      transformResponse: ({ chunks }: ChunkList) => chunks,
      providesTags: ['History'],
    }),
  }),
});

export const { useGetChunksQuery } = recordingsApi;
