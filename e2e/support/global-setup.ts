import { DEFAULT_CONTROL_STATE } from './clients';
import { updateControl } from './control';

/** Waits for the worker's first import and polls, and resets a server that is being reused. */
export default async function setUpServer(): Promise<void> {
  await updateControl(DEFAULT_CONTROL_STATE);
}
