import { memberSchema, purchaseRequestSchema } from '@bavn/protocol';
import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';
import { redeemProof } from './redeemProof';

export function registerBillingRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  server.put(
    '/me/subscription',
    {
      schema: {
        summary: 'Verify a store purchase and update the subscription',
        body: purchaseRequestSchema,
        response: { 200: memberSchema },
      },
    },
    ({ caller, body }) => redeemProof(context, caller.memberKey, body.proof),
  );
}
