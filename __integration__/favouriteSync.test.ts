import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { createRuntime } from '../src/createRuntime';
import { applyFavouriteEdit, getFavouriteKey } from '../src/domain/favourites';
import { getFavouritesQueryOptions } from '../src/services/api/favourites';
import { enqueueFavouriteEdit, selectFavouriteEdits } from '../src/store/favouriteEditsSlice';
import { createFavouriteSync } from '../src/store/favouriteSync';
import { FakeDevice } from './support/FakeDevice';

const SEED = 20261027;
const STORAGE_WRITE_TIME_MS = 20;
const USER_IDS = ['ana', 'marko'];
const REFUSED_TRAIN_NUMBER = 'refused';

const buildTrain = (trainNumber) => ({ kind: 'train', trainNumber, destinationName: null });
const buildRoute = (fromStationId, toStationId) => ({
  kind: 'route',
  fromStationId,
  fromStationName: fromStationId,
  toStationId,
  toStationName: toStationId,
});
const FAVOURITES = [
  buildRoute('karlovac', 'rijeka'),
  buildRoute('rijeka', 'karlovac'),
  buildTrain('702'),
  buildTrain(REFUSED_TRAIN_NUMBER),
];

const editArbitrary = fc
  .tuple(fc.constantFrom('add', 'update', 'remove'), fc.constantFrom(...FAVOURITES), fc.boolean())
  .map(([type, favourite, alertsOn]) => ({ type, favourite: { ...favourite, alertsOn } }));

function createStepsArbitrary(faults) {
  const step = fc.oneof(
    { weight: 4, arbitrary: editArbitrary.map((edit) => ['edit', edit]) },
    { weight: 2, arbitrary: fc.tuple(fc.constant('flush'), fc.array(fc.constantFrom(...faults))) },
    fc.constant(['restart']),
    fc.tuple(fc.constant('switchAccount'), fc.constantFrom(...USER_IDS)),
  );
  return fc.array(step, { maxLength: 25, size: 'max' });
}

/** The app's runtime on a fake device, with a record of what each account should end up with. */
class Simulation {
  device = new FakeDevice();
  editsByUserId = { ana: [], marko: [] };
  /** The edit requests that reached the server, as `userId key`. */
  receivedRequests = [];
  refusalCount = 0;
  /** One entry decides the outcome of each coming edit request. */
  faults = [];

  fetch = async (request) => {
    const { api, auth } = this.device.backend;
    if (request.method === 'GET') return api.fetch(request);

    const fault = this.faults.shift();
    if (fault === 'offline') throw new TypeError('fault=offline');
    if (fault === 'serverError') return new Response(null, { status: 503 });
    if (fault === 'expiredSession') auth.userIdsByToken.clear();
    const user = auth.findUser(request.headers.get('Authorization').replace('Bearer ', ''));
    if (!user) return api.fetch(request);

    const key = request.url.split('/me/favourites/')[1].replace('s/', '/');
    this.receivedRequests.push(`${user.id} ${key}`);
    if (key.endsWith(REFUSED_TRAIN_NUMBER)) {
      return Response.json({ code: 'favourite_limit_reached', detail: '' }, { status: 409 });
    }
    const response = await api.fetch(request);
    if (fault === 'lostResponse') throw new TypeError('fault=lostResponse');
    return response;
  };

  async restart() {
    await jest.advanceTimersByTimeAsync(STORAGE_WRITE_TIME_MS);
    this.runtime = createRuntime('http://api.test', { ...this.device.adapters, fetch: this.fetch });
    this.sync = createFavouriteSync(this.runtime.store, this.runtime.services);
    await jest.advanceTimersByTimeAsync(STORAGE_WRITE_TIME_MS);
  }

  /** Without a sign-out, as after a 401. */
  async switchAccount(userId) {
    const { auth } = this.device.backend;
    this.userId = userId;
    await this.runtime.services.session.start(auth.startSession(auth.addUser({ id: userId })));
  }

  edit(edit) {
    this.editsByUserId[this.userId].push(edit);
    this.runtime.store.dispatch(enqueueFavouriteEdit(this.userId, edit));
  }

  async flush(faults) {
    await this.loadFavourites();
    this.faults = [...faults];
    const countRefusal = () => (this.refusalCount += 1);
    await Promise.all([this.sync.flush(countRefusal), this.sync.flush(countRefusal)]);
    if (!this.runtime.store.getState().session.user) await this.switchAccount(this.userId);
  }

  loadFavourites() {
    const { api, queryCache } = this.runtime.services;
    return queryCache.client.ensureQueryData(getFavouritesQueryOptions(api, this.userId));
  }

  async getDisplayedFavourites() {
    const edits = selectFavouriteEdits(this.runtime.store.getState(), this.userId);
    return edits.reduce(applyFavouriteEdit, await this.loadFavourites());
  }

  async run(steps, afterStep = async () => undefined) {
    await AsyncStorage.clear();
    await this.restart();
    await this.switchAccount('ana');
    for (const [action, argument] of steps) {
      await this[action](argument);
      await afterStep();
    }
    for (const userId of USER_IDS) {
      await this.switchAccount(userId);
      await this.flush([]);
    }
    await jest.advanceTimersByTimeAsync(STORAGE_WRITE_TIME_MS);
    jest.clearAllTimers();
  }
}

const isAccepted = ({ trainNumber }) => trainNumber !== REFUSED_TRAIN_NUMBER;

function getAlertsByKey(favourites) {
  return Object.fromEntries(
    favourites.filter(isAccepted).map((item) => [getFavouriteKey(item), item.alertsOn]),
  );
}

/** The reference model: the edits applied directly, with no queue in between. */
function getExpectedAlertsByKey(edits) {
  const alertsByKey = {};
  for (const { type, favourite } of edits.filter((edit) => isAccepted(edit.favourite))) {
    const key = getFavouriteKey(favourite);
    if (type === 'remove') delete alertsByKey[key];
    else if (type === 'add') alertsByKey[key] ??= favourite.alertsOn;
    else alertsByKey[key] = favourite.alertsOn;
  }
  return alertsByKey;
}

function assertProperty(faults, predicate) {
  const property = fc.asyncProperty(createStepsArbitrary(faults), (steps) =>
    predicate(new Simulation(), steps),
  );
  return fc.assert(property, { seed: SEED, numRuns: 60 });
}

const REQUEST_FAULTS = ['none', 'offline', 'serverError', 'expiredSession'];
const ALL_FAULTS = [...REQUEST_FAULTS, 'lostResponse'];

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));

it("sends each edit exactly once, in order, with its own account's token", () =>
  assertProperty(REQUEST_FAULTS, async (simulation, steps) => {
    await simulation.run(steps);

    for (const userId of USER_IDS) {
      expect(simulation.receivedRequests.filter((entry) => entry.startsWith(userId))).toEqual(
        simulation.editsByUserId[userId].map(
          ({ favourite }) => `${userId} ${getFavouriteKey(favourite)}`,
        ),
      );
    }
  }));

it("leaves the server with the result of each account's edits, even after lost responses", () =>
  assertProperty(ALL_FAULTS, async (simulation, steps) => {
    await simulation.run(steps);

    for (const userId of USER_IDS) {
      const { routes, trains } = simulation.device.backend.favourites.getFavourites(userId);
      expect(
        getAlertsByKey([...routes.map((route) => ({ ...route, kind: 'route' })), ...trains]),
      ).toEqual(getExpectedAlertsByKey(simulation.editsByUserId[userId]));
    }
  }));

it("displays the result of the current account's edits after every step", () =>
  assertProperty(ALL_FAULTS, (simulation, steps) =>
    simulation.run(steps, async () => {
      expect(getAlertsByKey(await simulation.getDisplayedFavourites())).toEqual(
        getExpectedAlertsByKey(simulation.editsByUserId[simulation.userId]),
      );
    }),
  ));

it('reports each refused edit once', () =>
  assertProperty(ALL_FAULTS, async (simulation, steps) => {
    await simulation.run(steps);

    const edits = Object.values(simulation.editsByUserId).flat();
    expect(simulation.refusalCount).toBe(
      edits.filter((edit) => !isAccepted(edit.favourite)).length,
    );
  }));

it("removes only the signed-out account's edits from the device", async () => {
  const simulation = new Simulation();
  await simulation.restart();
  for (const userId of USER_IDS) {
    await simulation.switchAccount(userId);
    simulation.edit({ type: 'add', favourite: { ...buildTrain('702'), alertsOn: false } });
  }

  await simulation.runtime.services.session.end();
  await simulation.restart();

  expect(simulation.runtime.store.getState().favouriteEdits.queue).toMatchObject([
    { userId: 'ana' },
  ]);
});
