import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

/** Each resource injects its endpoints and tag types from its own file. */
export const bavnApi = createApi({
  baseQuery,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
