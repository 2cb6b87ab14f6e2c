import { FakeApi } from './FakeApi';

/** The fake API, and the data behind each group of its routes. */
export interface FakeBackend {
  api: FakeApi;
}

export function createFakeBackend(): FakeBackend {
  const api = new FakeApi();
  return {
    api,
  };
}
