import { existsSync } from 'node:fs';
import path from 'node:path';

import { E2E_PORT_OFFSET, getPortOffset, getPorts } from '../../scripts/ports';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const PORTS = getPorts(getPortOffset() + E2E_PORT_OFFSET);
export const API_URL = `http://localhost:${PORTS.api}`;
export const STAND_INS_URL = `http://localhost:${PORTS.standIns}`;
export const APP_URL = `http://localhost:${PORTS.app}`;

export function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.flatMap((command) =>
      directories.map((directory) => path.join(directory, command)),
    ).find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
}
