import { createORPCClient } from '@orpc/client';
import type { ContractRouterClient } from '@orpc/contract';
import { ResponseValidationPlugin } from '@orpc/contract/plugins';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { createTanstackQueryUtils } from '@orpc/tanstack-query';
import { type Contract, contract } from '@scenic/core/api/contract';
import { send } from './send';
import { serverUrl } from './serverUrl';

const link = new OpenAPILink(contract, {
  url: serverUrl,
  plugins: [new ResponseValidationPlugin(contract)],
  async fetch(request, _init, { signal }) {
    const { url, method, headers } = request;
    const reply = await send(url, { method, headers, signal, body: (await request.text()) || undefined });
    return new Response(reply, { headers: { 'Content-Type': 'application/json' } });
  },
});

/** One typed function for each call of the contract. Replies are checked against their schemas. */
export const api: ContractRouterClient<Contract> = createORPCClient(link);

/** Keys and options for TanStack Query, such as `queries.routes.get.queryOptions({ input })`. */
export const queries = createTanstackQueryUtils(api);
