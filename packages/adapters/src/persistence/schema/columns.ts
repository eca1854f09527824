import { customType } from 'drizzle-orm/sqlite-core';

/** Drizzle's own blob column needs Node's `Buffer`, which phones lack. */
export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });
