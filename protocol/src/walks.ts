export const walkEventSchemas = [] as const;
