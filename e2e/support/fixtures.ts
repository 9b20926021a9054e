import { join } from 'node:path';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '@bavn/dev/server/databaseAdmin';
import { SECOND_MS } from '@bavn/protocol';
import { test as base } from '@playwright/test';
import sirv from 'sirv';
import { createRequestSender } from './requestSender';
import { BrowserMonitor } from './BrowserMonitor';
import { createMember, type MemberOptions, type TestMember } from './members';
import { Phone } from './Phone';
import {
  createPhoneContext,
  DEVICE_ID,
  type PhoneOptions,
} from './phoneContext';
import {
  startTemporaryDevServer,
  type TemporaryDevServer,
} from '@bavn/dev/test/support/temporaryDevServer';

export { DISTRICT_CENTER } from '@bavn/dev/web/device/deviceState';
export { expect } from '@playwright/test';

interface Fixtures {
  /** Only a development build logs React's warnings. A production build renders faster. */
  buildMode: 'development' | 'production';
  /** Fails the test on a console error or warning, page error or outside request. */
  browserMonitor: BrowserMonitor;
  /** A dev server, database and clock that belong to this test alone. */
  server: TemporaryDevServer;
  /** Every phone that the test has opened. */
  phones: Phone[];
  launchPhone: (
    options: PhoneOptions,
    member: TestMember | null,
  ) => Promise<Phone>;
  /** Opens a phone that is signed in as `member`, by default a new one. */
  openPhone: (
    options?: PhoneOptions & MemberOptions & { member?: TestMember },
  ) => Promise<Phone & { member: TestMember }>;
  openFreshPhone: (options?: PhoneOptions) => Promise<Phone>;
  createMember: (options?: MemberOptions) => Promise<TestMember>;
  /** Advances the server and every phone, and runs the sweeps. Timers do not fire early. */
  advanceClock: (durationMs: number) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  buildMode: 'development',

  browserMonitor: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
    async ({}, use) => {
      const monitor = new BrowserMonitor();
      await use(monitor);
      base.expect(monitor.getProblems()).toEqual([]);
    },
    { auto: true },
  ],

  context: async ({ context, browserMonitor }, use) => {
    browserMonitor.watchContext(context);
    await use(context);
  },

  server: async ({ buildMode }, use) => {
    const { E2E_TEMPLATE_URL, E2E_BUILD_DIRECTORY } = process.env;
    const databaseUrl = await createTemporaryDatabase(E2E_TEMPLATE_URL);
    const server = await startTemporaryDevServer(
      databaseUrl,
      sirv(join(E2E_BUILD_DIRECTORY!, buildMode)),
    );
    await use(server);
    await server.stop();
    await dropDatabase(databaseUrl);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
  phones: ({}, use) => use([]),

  launchPhone: async ({ browser, browserMonitor, server, phones }, use) => {
    await use(async (options, member) => {
      const context = await createPhoneContext(
        browser,
        server.url,
        options,
        member,
      );
      browserMonitor.watchContext(context);
      const phone = new Phone(await context.newPage());
      phones.push(phone);
      await phone.page.goto(`${server.url}/?device=${DEVICE_ID}`);
      await phone.system.getByRole('button', { name: 'System tray' }).waitFor();
      return phone;
    });
    await Promise.all(phones.map(phone => phone.page.context().close()));
  },

  openPhone: ({ launchPhone, server }, use) =>
    use(async (options = {}) => {
      const member = options.member ?? (await createMember(server, options));
      return Object.assign(await launchPhone(options, member), { member });
    }),

  openFreshPhone: ({ launchPhone }, use) =>
    use((options = {}) => launchPhone(options, null)),

  createMember: ({ server }, use) =>
    use(options => createMember(server, options)),

  advanceClock: ({ server, phones }, use) =>
    use(async durationMs => {
      const { offsetMs } = await createRequestSender(server.url)<{
        offsetMs: number;
      }>('POST', '/dev/clock', { advanceSeconds: durationMs / SECOND_MS });
      await Promise.all(
        phones.map(phone => phone.updateDevice({ clockOffsetMs: offsetMs })),
      );
    }),
});
