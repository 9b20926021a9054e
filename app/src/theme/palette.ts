/** A foreground color and the tint that it is readable on. */
interface TonePair {
  foreground: string;
  tint: string;
}

export type Tone = 'info' | 'safe' | 'caution' | 'danger' | 'neutral';

export interface Palette extends Record<Tone, TonePair> {
  page: string;
  card: string;
  line: string;
  text: string;
  quietText: string;
  action: string;
  onAction: string;
  logo: string;
}

export type ColorScheme = 'light' | 'dark';

export const palettes: Record<ColorScheme, Palette> = {
  light: {
    page: '#F8FAFC',
    card: '#FFFFFF',
    line: '#E2E8F0',
    text: '#0F172A',
    quietText: '#475569',
    action: '#2563EB',
    onAction: '#FFFFFF',
    logo: '#1E3A8A',
    info: { foreground: '#1D4ED8', tint: '#DBEAFE' },
    safe: { foreground: '#047857', tint: '#D1FAE5' },
    caution: { foreground: '#9A3412', tint: '#FFEDD5' },
    danger: { foreground: '#B91C1C', tint: '#FEE2E2' },
    neutral: { foreground: '#475569', tint: '#E2E8F0' },
  },
  dark: {
    page: '#0F172A',
    card: '#1E293B',
    line: '#334155',
    text: '#F8FAFC',
    quietText: '#CBD5E1',
    action: '#60A5FA',
    onAction: '#0F172A',
    logo: '#93C5FD',
    info: { foreground: '#93C5FD', tint: '#1E3A66' },
    safe: { foreground: '#6EE7B7', tint: '#12403A' },
    caution: { foreground: '#FDBA74', tint: '#44301F' },
    danger: { foreground: '#FCA5A5', tint: '#47202B' },
    neutral: { foreground: '#CBD5E1', tint: '#334155' },
  },
};

/** Colors that are the same in both schemes. */
export const brandColors = {
  sos: '#B91C1C',
  sosProgress: '#EF4444',
  call: '#DC2626',
  hero: '#1E3A8A',
  heroText: '#DBEAFE',
  banner: '#0B1120',
  flame: '#FBBF24',
  mitId: '#0060E6',
  helperMarker: '#2563EB',
  destinationMarker: '#047857',
  cautionMarker: '#C2410C',
  staleMarker: '#64748B',
  white: '#FFFFFF',
  dimmer: 'rgba(0, 0, 0, 0.38)',
  scrim: 'rgba(2, 6, 23, 0.6)',
} as const;
