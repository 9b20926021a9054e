import type { PlanOffer } from '@bavn/app/src/ports/billing';
import { planSchema } from '@bavn/protocol';
import type { ServerContext } from '@bavn/server/src/context';
import type { HttpServer } from '@bavn/server/src/http/createHttpServer';
import { RequestError } from '@bavn/server/src/http/RequestError';
import { z } from 'zod';
import { applySubscriptionPreset } from './applySubscriptionPreset';
import type { LocalStore } from './LocalStore';
import {
  getStoreAccountPath,
  storeModeSchema,
  subscriptionPresetSchema,
} from './storeProtocol';

const SAMPLE_OFFERS: PlanOffer[] = [
  { plan: 'yearly', localizedPrice: '249 kr.' },
  { plan: 'monthly', localizedPrice: '29 kr.' },
];

const ACCOUNT_PATH = getStoreAccountPath(':accountId');
const config = { access: 'public', rateLimit: false } as const;
const schema = {
  hide: true,
  params: z.object({ accountId: z.string().regex(/^\P{Cc}+$/u) }),
};

/** What `createLocalBilling` calls. */
function registerDeviceRoutes(
  server: HttpServer,
  { db }: ServerContext,
  store: LocalStore,
): void {
  server.get(`${ACCOUNT_PATH}/plans`, { config, schema }, ({ params }) => {
    store.assertReachable(params.accountId);
    return SAMPLE_OFFERS;
  });

  server.get(`${ACCOUNT_PATH}/purchase`, { config, schema }, ({ params }) => {
    store.assertReachable(params.accountId);
    const proof = store.findToken(params.accountId);
    return proof ? { proof } : null;
  });

  server.post(
    `${ACCOUNT_PATH}/purchase`,
    { config, schema: { ...schema, body: z.object({ plan: planSchema }) } },
    async ({ params: { accountId }, body: { plan } }) => {
      store.assertReachable(accountId);
      const mode = store.getMode(accountId);
      if (mode === 'refuse') {
        throw new RequestError('forbidden', 'The store mode is refuse');
      }
      return mode === 'dismiss'
        ? null
        : {
            proof: await store.startSubscription(db, accountId, {
              plan,
              willRenew: true,
            }),
          };
    },
  );
}

/** What the simulator's controls call. */
function registerControlRoutes(
  server: HttpServer,
  context: ServerContext,
  store: LocalStore,
): void {
  server.get(`${ACCOUNT_PATH}/mode`, { config, schema }, ({ params }) => ({
    mode: store.getMode(params.accountId),
  }));

  server.put(
    `${ACCOUNT_PATH}/mode`,
    {
      config,
      schema: { ...schema, body: z.object({ mode: storeModeSchema }) },
    },
    ({ params, body }) => {
      store.setMode(params.accountId, body.mode);
      return body;
    },
  );

  server.put(
    `${ACCOUNT_PATH}/preset`,
    {
      schema: {
        ...schema,
        body: z.object({ preset: subscriptionPresetSchema }),
      },
    },
    async ({ caller: { memberKey }, params, body }) => {
      await applySubscriptionPreset(context, store, {
        memberKey,
        ...params,
        ...body,
      });
      return body;
    },
  );
}

export function registerStoreRoutes(
  server: HttpServer,
  context: ServerContext,
  store: LocalStore,
): void {
  registerDeviceRoutes(server, context, store);
  registerControlRoutes(server, context, store);
}
