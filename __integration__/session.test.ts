import { buildUser } from '../dev/fakeApi/authRoutes';
import { createSession } from '../src/createSession';
import { createStore } from '../src/store';
import { startSession } from '../src/store/sessionSlice';

function createFixture(getItem = async () => null) {
  const store = createStore();
  const queryCache = { removeQueries: jest.fn() };
  const secureStorage = { getItem, setItem: jest.fn(), removeItem: jest.fn() };
  const adapters = { secureStorage, notifier: { dismissAll: jest.fn() } };
  return { store, queryCache, session: createSession(store, queryCache, adapters) };
}

it('ignores a token that an earlier installation left in the Keychain', async () => {
  const { session } = createFixture(async () => 'old-token');

  expect(await session.getToken()).toBeNull();
});

it('has no token when secure storage is unreadable', async () => {
  const { store, session } = createFixture(() => Promise.reject(new Error('cannot decrypt')));
  store.dispatch(startSession(buildUser()));

  expect(await session.getToken()).toBeNull();
});

it("keeps the session after a late 401 for an earlier session's token", async () => {
  const { session } = createFixture();
  await session.start({ token: 'new-token', user: buildUser() });

  await session.expire('old-token');

  expect(await session.getToken()).toBe('new-token');
});

it('does not ask a guest to sign in again', async () => {
  const { store, session } = createFixture();

  await session.expire(null);

  expect(store.getState().session.isExpired).toBe(false);
});

it('removes only the personal queries at the end of a session', async () => {
  const { queryCache, session } = createFixture();
  await session.start({ token: 'token', user: buildUser() });

  await session.end();

  expect(queryCache.removeQueries.mock.calls).toEqual([[['me']]]);
});
