/** An instant as the database and the API take it. */
export const iso = (ms: number): string => new Date(ms).toISOString()
