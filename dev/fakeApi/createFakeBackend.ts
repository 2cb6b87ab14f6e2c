import { addAuthRoutes, type FakeAuth } from './authRoutes';
import { FakeApi } from './FakeApi';
import { addTimetableRoutes, type FakeTimetable } from './timetableRoutes';

/** The fake API, and the data behind each group of its routes. */
export interface FakeBackend {
  api: FakeApi;
  auth: FakeAuth;
  timetable: FakeTimetable;
}

export function createFakeBackend(): FakeBackend {
  const api = new FakeApi();
  const auth = addAuthRoutes(api);
  return {
    api,
    auth,
    timetable: addTimetableRoutes(api),
  };
}
