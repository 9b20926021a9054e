import { createHash, randomBytes } from 'node:crypto';

const TOKEN_LENGTH_BYTES = 32;

export function createToken(): string {
  return randomBytes(TOKEN_LENGTH_BYTES).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
