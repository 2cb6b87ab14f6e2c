/** Playwright's servers run beside those of `npm run dev`, this many ports higher. */
const E2E_PORT_OFFSET = 10;

function getPortOffset() {
  const offset = Number(process.env.PORT_OFFSET ?? 0);
  if (!Number.isInteger(offset) || offset < 0) {
    throw new Error(`PORT_OFFSET=${process.env.PORT_OFFSET} is not a non-negative integer`);
  }
  return offset;
}

function getPorts(offset) {
  return { api: 8000 + offset, standIns: 8001 + offset, app: 8081 + offset };
}

module.exports = { E2E_PORT_OFFSET, getPortOffset, getPorts };
