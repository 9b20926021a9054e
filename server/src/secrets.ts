import { hkdfSync } from 'node:crypto';

const KEY_LENGTH_BYTES = 32;

/** Derives one key per purpose. Stored data depends on the labels: never rename one. */
export function deriveKeys(serverSecret: string) {
  const deriveKey = (label: string) =>
    Buffer.from(
      hkdfSync('sha256', serverSecret, 'bavn', label, KEY_LENGTH_BYTES),
    );
  return {
    pin: deriveKey('pin'),
    assertion: deriveKey('assertion'),
    signInState: deriveKey('sign-in-state'),
    identity: deriveKey('identity'),
    media: deriveKey('media'),
  };
}
export type Keys = ReturnType<typeof deriveKeys>;
