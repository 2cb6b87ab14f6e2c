const DEFAULT_APP_PORT = 8081;
const DEFAULT_API_PORT = 8000;
const DEFAULT_STAND_IN_PORT = 8001;

// Every dev port moves by the same offset, so one bundle serves any of them.
const portOffset = Number(window.location.port) - DEFAULT_APP_PORT;

export const API_URL = `http://${window.location.hostname}:${DEFAULT_API_PORT + portOffset}`;
export const STAND_IN_URL = `http://${window.location.hostname}:${DEFAULT_STAND_IN_PORT + portOffset}`;
