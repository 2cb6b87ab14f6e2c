/** Prepares the dev database, then runs the stand-ins, API, worker and app until one exits. */
const { spawnSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const { parseArgs } = require('node:util');

const { concurrently } = require('concurrently');

const { E2E_PORT_OFFSET, getPortOffset, getPorts } = require('./ports');

const SERVER_COMMAND = 'poetry -C server run python -m dev';

const { values: options } = parseArgs({
  options: {
    'server-only': { type: 'boolean' },
    reset: { type: 'boolean' },
    e2e: { type: 'boolean' },
  },
});

const portOffset = getPortOffset() + (options.e2e ? E2E_PORT_OFFSET : 0);
const ports = getPorts(portOffset);
process.env.PORT_OFFSET = String(portOffset);

if (!existsSync('server/.venv')) {
  console.error("The server's packages are not installed. Run: poetry -C server install");
  process.exit(1);
}

const preparation = spawnSync(`${SERVER_COMMAND} prepare ${options.reset ? '--reset' : ''}`, {
  shell: true,
  stdio: 'inherit',
});
if (preparation.status !== 0) {
  process.exit(1);
}

const serverCommands = [
  { name: 'stand-ins', command: `${SERVER_COMMAND} stand-ins` },
  { name: 'api', command: `${SERVER_COMMAND} api` },
  {
    name: 'worker',
    command: `wait-on tcp:127.0.0.1:${ports.standIns} && ${SERVER_COMMAND} worker`,
  },
];
const appCommand = {
  name: 'app',
  command: `expo start dev --localhost --port ${ports.app}`,
  env: {
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
  },
};

console.log(`API        http://localhost:${ports.api}/docs`);
console.log(`Stand-ins  http://localhost:${ports.standIns}/docs`);
if (!options['server-only']) {
  console.log(`App        http://localhost:${ports.app}`);
}

concurrently(options['server-only'] ? serverCommands : [...serverCommands, appCommand], {
  prefix: 'name',
  prefixColors: ['auto'],
  killOthersOn: ['success', 'failure'],
}).result.catch(() => {
  process.exitCode = 1;
});
