import type { ChunkList, StoredChunk } from '@bavn/protocol';
import { historyApi } from './historyApi';

const chunkListRequest = {
  query: (alarmId: string) => `/alarms/${alarmId}/recordings`,
  transformResponse: ({ chunks }: ChunkList) => chunks,
};

export const recordingsApi = historyApi.injectEndpoints({
  endpoints: build => ({
    getChunks: build.query<StoredChunk[], string>({
      ...chunkListRequest,
      providesTags: ['History'],
    }),
    /** A mutation never joins a request in flight, whose response could lack the newest chunk. */
    fetchChunks: build.mutation<StoredChunk[], string>(chunkListRequest),
  }),
});

export const { useGetChunksQuery } = recordingsApi;
