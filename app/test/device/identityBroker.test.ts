import { formatSignInLink } from '@bavn/protocol';
import { Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import { identityBroker } from '../../src/device/identityBroker';
import { setPlatform } from './support/platform';

jest.mock('react-native-inappbrowser-reborn', () => ({
  InAppBrowser: { open: jest.fn(), openAuth: jest.fn() } satisfies Partial<
    typeof InAppBrowser
  >,
}));

const browser = jest.mocked(InAppBrowser);
const AUTHORIZATION_URL = 'https://broker.test/authorize';
const RESULT_LINK = formatSignInLink({ assertion: 'a.b.c' });

function emitLink(url: string) {
  jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url });
}

describe('Android', () => {
  beforeEach(() => {
    setPlatform('android');
    browser.open.mockResolvedValue({ type: 'dismiss' });
  });

  test('accepts a link that arrives just after the tab has closed', async () => {
    const result = identityBroker.authorize(AUTHORIZATION_URL);
    await jest.advanceTimersByTimeAsync(300);

    emitLink(RESULT_LINK);

    expect(await result).toBe(RESULT_LINK);
  });

  test('ignores a link without a result', async () => {
    const result = identityBroker.authorize(AUTHORIZATION_URL);

    emitLink('bavn://sign-in');
    emitLink(RESULT_LINK);

    expect(await result).toBe(RESULT_LINK);
  });

  test('resolves null when the tab closes without a link', async () => {
    const result = identityBroker.authorize(AUTHORIZATION_URL);

    await jest.advanceTimersByTimeAsync(1000);

    expect(await result).toBeNull();
  });
});

test.each([
  [{ type: 'success', url: RESULT_LINK }, RESULT_LINK],
  [{ type: 'cancel' }, null],
] as const)(
  'iOS maps the session result %j to %s',
  async (result, expected) => {
    setPlatform('ios');
    browser.openAuth.mockResolvedValue(result);

    expect(await identityBroker.authorize(AUTHORIZATION_URL)).toBe(expected);
  },
);

test.each([
  [RESULT_LINK, RESULT_LINK],
  ['bavn://other', null],
])('the launch URL %s yields %s', async (url, expected) => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);

  expect(await identityBroker.getLaunchLink()).toBe(expected);
});
