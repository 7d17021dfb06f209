import { createORPCClient } from '@orpc/client';
import type { ContractRouterClient } from '@orpc/contract';
import { ResponseValidationPlugin } from '@orpc/contract/plugins';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { type Contract, contract } from '@scenic/core/api/contract';
import { Refusal } from '@scenic/core/api/errors';

export type TestClient = ContractRouterClient<Contract>;

export function createTestClient(url: string, token?: string): TestClient {
  const link = new OpenAPILink(contract, {
    url,
    headers: token ? { authorization: `Bearer ${token}` } : {},
    plugins: [new ResponseValidationPlugin(contract)],
    async fetch(request) {
      const response = await fetch(request);
      if (response.ok) return response;
      const { code, message, data } = (await response.json()) as Refusal;
      throw new Refusal(code, message, data);
    },
  });
  return createORPCClient(link);
}
