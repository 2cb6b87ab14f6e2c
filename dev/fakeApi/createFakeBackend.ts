import { FakeApi } from './FakeApi';
import { addTimetableRoutes, type FakeTimetable } from './timetableRoutes';

/** The fake API, and the data behind each group of its routes. */
export interface FakeBackend {
  api: FakeApi;
  timetable: FakeTimetable;
}

export function createFakeBackend(): FakeBackend {
  const api = new FakeApi();
  return {
    api,
    timetable: addTimetableRoutes(api),
  };
}
