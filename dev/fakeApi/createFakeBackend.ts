import { addAlertRoutes, type FakeAlerts } from './alertRoutes';
import { addAuthRoutes, type FakeAuth } from './authRoutes';
import { addBoardRoutes, type FakeBoard } from './boardRoutes';
import { FakeApi } from './FakeApi';
import { FakeSocketServer } from './FakeSocketServer';
import { addFavouriteRoutes, type FakeFavourites } from './favouriteRoutes';
import { addModerationRoutes, type FakeModeration } from './moderationRoutes';
import { addNoticeRoutes, type FakeNotices } from './noticeRoutes';
import { addReportRoutes, type FakeReports } from './reportRoutes';
import { addRideRoutes, type FakeRides } from './rideRoutes';
import { addTimetableRoutes, type FakeTimetable } from './timetableRoutes';
import { addTrainRoutes, type FakeTrains } from './trainRoutes';

/** The fake API, and the data behind each group of its routes. */
export interface FakeBackend {
  alerts: FakeAlerts;
  api: FakeApi;
  auth: FakeAuth;
  favourites: FakeFavourites;
  board: FakeBoard;
  moderation: FakeModeration;
  notices: FakeNotices;
  reports: FakeReports;
  rides: FakeRides;
  socketServer: FakeSocketServer;
  timetable: FakeTimetable;
  trains: FakeTrains;
}

export function createFakeBackend(): FakeBackend {
  const api = new FakeApi();
  const auth = addAuthRoutes(api);
  const trains = addTrainRoutes(api);
  return {
    alerts: addAlertRoutes(api, auth),
    api,
    auth,
    favourites: addFavouriteRoutes(api, auth),
    board: addBoardRoutes(api),
    moderation: addModerationRoutes(api, auth),
    notices: addNoticeRoutes(api),
    reports: addReportRoutes(api, auth),
    rides: addRideRoutes(api, auth, trains),
    socketServer: new FakeSocketServer(api),
    timetable: addTimetableRoutes(api),
    trains,
  };
}
