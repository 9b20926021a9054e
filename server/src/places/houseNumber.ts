export interface HouseNumber {
  number: number;
  /** Uppercase, for example "A" or "-14". Empty for a plain number. */
  suffix: string;
}

export function parseHouseNumber(text: string): HouseNumber | null {
  const [, digits, suffix = ''] =
    /^(\d{1,6})(\D.*)?$/.exec(text.replaceAll(' ', '')) ?? [];
  return digits
    ? { number: Number(digits), suffix: suffix.toUpperCase() }
    : null;
}

export function formatHouseNumber({ number, suffix }: HouseNumber): string {
  return `${number}${suffix}`;
}
