import type { Schema } from '../../src/lib/apiTypes';
import type { FakeAuth } from './authRoutes';
import type { FakeApi } from './FakeApi';
import { STATIONS } from './timetableRoutes';

type Favourites = Schema<'FavouritesResponse'>;

const ROUTE_PATH = '/me/favourites/routes/{from}/{to}';
const TRAIN_PATH = '/me/favourites/trains/{number}';

function getStationName(stationId: string): string {
  return Object.values(STATIONS).find(({ id }) => id === stationId)?.name ?? stationId;
}

function upsertRow<Row extends { id: string }>(rows: Row[], row: Row): void {
  const index = rows.findIndex(({ id }) => id === row.id);
  rows[index === -1 ? rows.length : index] = row;
}

export class FakeFavourites {
  readonly favouritesByUserId = new Map<string, Favourites>();

  getFavourites(userId: string): Favourites {
    const favourites = this.favouritesByUserId.get(userId) ?? { routes: [], trains: [] };
    this.favouritesByUserId.set(userId, favourites);
    return favourites;
  }

  saveRoute(userId: string, fromStationId: string, toStationId: string, alertsOn = false): void {
    upsertRow(this.getFavourites(userId).routes, {
      id: `${fromStationId}/${toStationId}`,
      fromStationId,
      fromStationName: getStationName(fromStationId),
      toStationId,
      toStationName: getStationName(toStationId),
      alertsOn,
      createdAt: new Date().toISOString(),
    });
  }

  saveTrain(userId: string, trainNumber: string, alertsOn = false): void {
    upsertRow(this.getFavourites(userId).trains, {
      id: trainNumber,
      trainNumber,
      originName: STATIONS.zagreb.name,
      destinationName: STATIONS.rijeka.name,
      alertsOn,
      createdAt: new Date().toISOString(),
    });
  }
}

export function addFavouriteRoutes(api: FakeApi, auth: FakeAuth): FakeFavourites {
  const data = new FakeFavourites();
  const getUserId = (token: string | null): string => auth.requireUser(token).id;
  auth.deletionListeners.push(({ id }) => data.favouritesByUserId.delete(id));

  api.handle('get', '/me/favourites', ({ token }) => data.getFavourites(getUserId(token)));
  api.handle('put', ROUTE_PATH, ({ token, params: { from = '', to = '' }, body }) =>
    data.saveRoute(getUserId(token), from, to, body.alertsOn),
  );
  api.handle('put', TRAIN_PATH, ({ token, params: { number = '' }, body }) =>
    data.saveTrain(getUserId(token), number, body.alertsOn),
  );
  api.handle('delete', ROUTE_PATH, ({ token, params }) => {
    const favourites = data.getFavourites(getUserId(token));
    favourites.routes = favourites.routes.filter(({ id }) => id !== `${params.from}/${params.to}`);
  });
  api.handle('delete', TRAIN_PATH, ({ token, params }) => {
    const favourites = data.getFavourites(getUserId(token));
    favourites.trains = favourites.trains.filter(({ id }) => id !== params.number);
  });
  return data;
}
