import fc from 'fast-check';

fc.configureGlobal({ seed: 112 });

beforeEach(() => {
  // Node's fetch primitives need real microtasks.
  jest.useFakeTimers({
    now: Date.parse('2027-01-07T01:14:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
});
