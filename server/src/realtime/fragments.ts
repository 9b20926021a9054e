/** A NOTIFY payload must be under 8000 bytes, header included. */
const FRAGMENT_LENGTH = 7800;

/**
 * Splits `messages` into NOTIFY payloads. Send them in one transaction:
 * PostgreSQL then delivers all of them, in order, with no others between.
 */
export function encodeFragments(
  serverId: string,
  messages: unknown[],
): string[] {
  if (messages.length === 0) {
    return [];
  }
  const encoded = Buffer.from(JSON.stringify(messages)).toString('base64');
  const fragmentCount = Math.ceil(encoded.length / FRAGMENT_LENGTH);
  return Array.from({ length: fragmentCount }, (_, index) => {
    const remainingCount = fragmentCount - index - 1;
    const offset = index * FRAGMENT_LENGTH;
    return `${serverId} ${remainingCount} ${encoded.slice(offset, offset + FRAGMENT_LENGTH)}`;
  });
}

export class FragmentDecoder {
  private encoded = '';

  constructor(private readonly ownServerId: string) {}

  /** Returns the messages of another server that `payload` completes. */
  decode(payload: string): unknown[] {
    const [serverId, remainingCount, fragment = ''] = payload.split(' ');
    if (serverId === this.ownServerId) {
      return [];
    }
    this.encoded += fragment;
    if (remainingCount !== '0') {
      return [];
    }
    const json = Buffer.from(this.encoded, 'base64').toString();
    this.encoded = '';
    return JSON.parse(json) as unknown[];
  }
}
