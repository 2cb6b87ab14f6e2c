import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { App } from '../../src/App';
import { FakeDevice } from './FakeDevice';

/** The fake clock's time at the start of every test: a Tuesday. */
const START_TIME = '2026-10-27T16:07:00+01:00';

/** The current test's device. Arrange `device.backend` before `launchApp`. */
export let device: FakeDevice;

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(START_TIME),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  jest.mocked(AppState.addEventListener).mockClear();
  device = new FakeDevice();
});

/** Advances the fake clock, and lets requests, storage and renders settle. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Each round flushes the renders whose effects start the next request.
  for (let round = 0; round < 4; round += 1) await act(() => jest.advanceTimersByTimeAsync(5));
}

/** Starts the app, on the screen of a peron:// link if `path` is given. */
export async function launchApp(path?: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `peron://${path}` : null);
  render(<App apiUrl="http://api.test" adapters={device.adapters} />);
  await advanceTime();
  await advanceTime();
}

/** Quits the app and starts it again. Only what the device stored survives. */
export async function restartApp(path?: string) {
  await advanceTime();
  screen.unmount();
  await launchApp(path);
}

/** Presses the control with this accessible name. */
export async function press(name: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(name));
  await advanceTime();
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function setAppState(state: 'active' | 'background') {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(state)));
  await advanceTime();
}
