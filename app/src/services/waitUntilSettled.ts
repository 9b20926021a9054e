/** Resolves when `promise` settles or after `timeoutMs`, whichever is first. Never rejects. */
export function waitUntilSettled(
  promise: Promise<unknown>,
  timeoutMs: number,
): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(finishWaiting, timeoutMs);
    function finishWaiting(): void {
      clearTimeout(timer);
      resolve();
    }
    promise.then(finishWaiting, finishWaiting);
  });
}
