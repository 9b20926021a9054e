import { once } from 'node:events';
import bcrypt from 'bcrypt';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createMember } from '../support/members';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** Makes every `bcrypt.hash` call wait until `resumeHashing`. */
function suspendHashing() {
  const { hash } = bcrypt;
  const suspension = new AbortController();
  const resumed = once(suspension.signal, 'abort');
  const hashSpy = vi
    .spyOn(bcrypt, 'hash')
    .mockImplementation((data, cost) => resumed.then(() => hash(data, cost)));
  function resumeHashing() {
    suspension.abort();
    hashSpy.mockRestore();
  }
  onTestFinished(resumeHashing);
  return { hashSpy, resumeHashing };
}

test.each([
  ['/me/pin', { pin: '5678' }],
  ['/me/duress-pin', { duressPin: '5678' }],
])(
  "a burst of PUT %s does not block another member's PIN",
  async (path, body) => {
    const member = await createMember(server, { pin: '1234' });
    const otherMember = await createMember(server, { pin: '1234' });
    const { hashSpy, resumeHashing } = suspendHashing();
    const burst = Array.from({ length: 4 }, () => member.put(path, body));
    await expect.poll(() => hashSpy).toHaveBeenCalled();

    const response = await otherMember.post('/me/pin/grant', { pin: '1234' });

    expect(response.status).toBe(200);
    resumeHashing();
    await Promise.all(burst);
  },
);
