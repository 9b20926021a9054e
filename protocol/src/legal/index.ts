import type { Language } from '../common';
import { da } from './da';
import { en } from './en';

export type LegalDocumentName = keyof typeof en;

interface LegalDocument {
  title: string;
  summary: string;
  /** In reading order. */
  sections: Record<string, { heading: string; paragraphs: string[] }>;
}

/** The app's screens and the server's public pages show these same texts. */
export const LEGAL_DOCUMENTS = { da, en } satisfies Record<
  Language,
  Record<LegalDocumentName, LegalDocument>
>;
