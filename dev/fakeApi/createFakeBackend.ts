import { addAuthRoutes, type FakeAuth } from './authRoutes';
import { FakeApi } from './FakeApi';
import { addTimetableRoutes, type FakeTimetable } from './timetableRoutes';
import { addTrainRoutes, type FakeTrains } from './trainRoutes';

/** The fake API, and the data behind each group of its routes. */
export interface FakeBackend {
  api: FakeApi;
  auth: FakeAuth;
  timetable: FakeTimetable;
  trains: FakeTrains;
}

export function createFakeBackend(): FakeBackend {
  const api = new FakeApi();
  const auth = addAuthRoutes(api);
  return {
    api,
    auth,
    timetable: addTimetableRoutes(api),
    trains: addTrainRoutes(api),
  };
}
