import AsyncStorage from '@react-native-async-storage/async-storage';

import { device, launchApp, press, typeText } from './app';

export const PASSWORD = 'correct horse battery';

/** Starts the app as after an earlier sign-in, and returns the backend's record of the user. */
export async function launchSignedIn(path?: string, userOverrides = {}) {
  const user = device.backend.auth.addUser(userOverrides);
  device.secureItems.set('sessionToken', device.backend.auth.startSession(user).token);
  await AsyncStorage.setItem(
    'persist:session',
    JSON.stringify({
      user: JSON.stringify(user),
      isExpired: 'false',
      _persist: JSON.stringify({ version: 1, rehydrated: true }),
    }),
  );
  await launchApp(path);
  return user;
}

/** Fills in the open sign-in screen. The account must exist: see `device.backend.auth.addUser`. */
export async function submitSignIn(email = 'ana@example.com') {
  await typeText('Email', email);
  await typeText('Password', PASSWORD);
  await press('Sign in');
}

export const CODE = '482913';

/** Creates an account through the screens, starting at sign-in. */
export async function submitSignUp(email = 'new@example.com') {
  await press('Create an account');
  await typeText('Email', email);
  await press('Send code');
  await typeText('Code', CODE);
  await typeText('Display name', 'Marko');
  await typeText('New password', PASSWORD);
  await press('Create account');
}

/** Returns every key and value in AsyncStorage, as one text. */
export async function readAsyncStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
