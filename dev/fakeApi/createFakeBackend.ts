import { addAuthRoutes, type FakeAuth } from './authRoutes';
import { addBoardRoutes, type FakeBoard } from './boardRoutes';
import { FakeApi } from './FakeApi';
import { addFavouriteRoutes, type FakeFavourites } from './favouriteRoutes';
import { addNoticeRoutes, type FakeNotices } from './noticeRoutes';
import { addTimetableRoutes, type FakeTimetable } from './timetableRoutes';
import { addTrainRoutes, type FakeTrains } from './trainRoutes';

/** The fake API, and the data behind each group of its routes. */
export interface FakeBackend {
  api: FakeApi;
  auth: FakeAuth;
  favourites: FakeFavourites;
  board: FakeBoard;
  notices: FakeNotices;
  timetable: FakeTimetable;
  trains: FakeTrains;
}

export function createFakeBackend(): FakeBackend {
  const api = new FakeApi();
  const auth = addAuthRoutes(api);
  return {
    api,
    auth,
    favourites: addFavouriteRoutes(api, auth),
    board: addBoardRoutes(api),
    notices: addNoticeRoutes(api),
    timetable: addTimetableRoutes(api),
    trains: addTrainRoutes(api),
  };
}
