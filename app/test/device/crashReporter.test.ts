import Bugsnag from '@bugsnag/react-native';
import { createCrashReporter } from '../../src/device/crashReporter';

jest.mock(
  '@bugsnag/react-native',
  () =>
    ({
      start: jest.fn(),
      isStarted: jest.fn(),
      notify: jest.fn(),
    }) satisfies Partial<typeof Bugsnag>,
);

const bugsnag = jest.mocked(Bugsnag);

beforeEach(() => jest.resetAllMocks());

test('does not use Bugsnag without a key', () => {
  createCrashReporter(false).reportError(new Error('failure'));

  expect(bugsnag.start).not.toHaveBeenCalled();
  expect(bugsnag.notify).not.toHaveBeenCalled();
});

test('tolerates a native client that has not started', () => {
  bugsnag.start.mockImplementation(() => {
    throw new Error('no native client');
  });

  expect(() => createCrashReporter(true)).not.toThrow();
});

test('omits the contents of a non-Error value', () => {
  bugsnag.isStarted.mockReturnValue(true);

  createCrashReporter(true).reportError({ pin: '1234' });

  expect(bugsnag.notify).toHaveBeenCalledWith(
    new Error('Non-Error value of type object was thrown'),
  );
});
