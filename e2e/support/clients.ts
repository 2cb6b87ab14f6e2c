import createClient from 'openapi-fetch';

import type { paths } from '../../src/lib/api-schema.generated';
import { API_URL, STAND_INS_URL } from './environment';

export type ControlState = {
  feedOutage: boolean;
  trafficStatus: 'normal' | 'disrupted' | 'severe';
};

export const DEFAULT_CONTROL_STATE: ControlState = {
  feedOutage: false,
  trafficStatus: 'disrupted',
};

export function createApiClient(token?: string) {
  return createClient<paths>({
    baseUrl: API_URL,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

export async function requestStandIn(method: string, path: string, body?: object) {
  const response = await fetch(`${STAND_INS_URL}${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(
      `${method} ${path} returned status=${response.status}: ${await response.text()}`,
    );
  }
  return response;
}
