import { z } from 'zod';

export const circleEventSchemas = [
  z.object({ type: z.literal('circle.updated') }),
] as const;
