import type { createI18n } from '../i18n/createI18n';
import type { Ports } from '../ports';

export interface ThunkExtra {
  ports: Ports;
  i18n: ReturnType<typeof createI18n>;
  /** Resolves when the persisted slices have been written to storage. */
  flushState: () => Promise<void>;
}
