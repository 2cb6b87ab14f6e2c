import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { Refusal } from '../dev/fakeApi/FakeApi';
import { ApiError } from '../src/lib/apiError';
import { advanceTime, device, launchApp, press, typeText } from './support/app';
import { CODE, PASSWORD, readAsyncStorage, submitSignIn, submitSignUp } from './support/auth';

function getBodies(path) {
  return device.backend.api.getRequests('post', path).map(({ body }) => body);
}

function expectSignInCompleted() {
  expect(device.secureItems.get('sessionToken')).toBe('token-1');
  expect(screen.queryByLabelText(/password$/i)).toBeNull();
}

async function submitPasswordReset() {
  await typeText('Email', 'ana@example.com');
  await press('Forgot password?');
  await press('Send code');
  await typeText('Code', CODE);
  await typeText('New password', PASSWORD);
  await press('Save password');
}

describe('sign-in', () => {
  beforeEach(async () => {
    device.backend.auth.addUser();
    await launchApp('sign-in');
  });

  it('stores the token in secure storage and closes', async () => {
    await submitSignIn();

    expectSignInCompleted();
  });

  it('accepts an email with capitals and spaces', async () => {
    await submitSignIn('  Ana@Example.com ');

    expectSignInCompleted();
  });

  it('shows each missing value at its field and sends nothing', async () => {
    await press('Sign in');

    expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
    expect(getBodies('/auth/login')).toEqual([]);
  });

  it('keeps the typed values after wrong credentials', async () => {
    await submitSignIn('nobody@example.com');

    expect(screen.getByText('Wrong email or password')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('nobody@example.com');
  });

  it('shows the wait of a throttled attempt, rounded up to minutes', async () => {
    const headers = { 'Retry-After': '661' };
    const refusal = new Refusal(429, 'too_many_requests', { headers });
    device.backend.api.refuse('post', '/auth/login', refusal);

    await submitSignIn();

    expect(screen.getByText('Too many attempts. Try again in 12 min.')).toBeOnTheScreen();
  });

  it('is disabled offline, with the reason', async () => {
    await device.setOnline(false);

    expect(screen.getByLabelText('Sign in')).toBeDisabled();
    expect(screen.getByText("You're offline. Signing in needs a connection.")).toBeOnTheScreen();
  });

  it('submits with the return key', async () => {
    await typeText('Email', 'ana@example.com');
    await typeText('Password', PASSWORD);

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await advanceTime();

    expectSignInCompleted();
  });

  it('reveals the password on request', async () => {
    await press('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('stays signed out when secure storage refuses the token', async () => {
    jest.spyOn(device.adapters.secureStorage, 'setItem').mockRejectedValue(new Error('locked'));

    await submitSignIn();

    expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  beforeEach(() => launchApp('sign-in'));

  it("mails a code in the app's language and creates the account with it", async () => {
    await submitSignUp();

    const email = 'new@example.com';
    expect(getBodies('/auth/codes')).toEqual([{ email, language: 'en' }]);
    expect(getBodies('/auth/register')).toEqual([
      { email, code: CODE, password: PASSWORD, displayName: 'Marko', language: 'en' },
    ]);
    expectSignInCompleted();
  });

  it('writes no password, code or token to AsyncStorage', async () => {
    await submitSignUp();

    const storedText = await readAsyncStorage();
    expect(storedText).toContain('Marko');
    expect(storedText).not.toMatch(new RegExp(`${PASSWORD}|${CODE}|token-1`));
  });

  it('reports an SMTP outage and stays at the email step', async () => {
    device.backend.api.refuse('post', '/auth/codes', new Refusal(503, 'mail_unavailable'));
    await press('Create an account');
    await typeText('Email', 'new@example.com');

    await press('Send code');

    expect(screen.getByText(/^We can't send email right now/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Code')).toBeNull();
  });

  it.each([
    ['code_invalid', 'Code', /^This code is wrong or has already been used/],
    ['code_expired', 'Code', /^This code has expired/],
    ['code_attempts_exceeded', 'Code', /^Too many wrong codes/],
    ['display_name_invalid', 'Display name', /^Use a name with letters or digits/],
  ])('shows %s at the field "%s" until it is edited', async (code, label, expectedText) => {
    device.backend.api.refuse('post', '/auth/register', new Refusal(400, code));
    await submitSignUp();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();

    await typeText(label, '123456');

    expect(screen.queryByText(expectedText)).toBeNull();
  });

  it('continues as a password reset, with the same code, for a registered email', async () => {
    device.backend.auth.addUser();
    const refusal = new Refusal(409, 'email_already_registered');
    device.backend.api.refuse('post', '/auth/register', refusal);
    await submitSignUp('ana@example.com');
    expect(screen.getByText(/^This email already has an account/)).toBeOnTheScreen();

    await press('Save password');

    expect(getBodies('/auth/password-reset')).toMatchObject([{ code: CODE }]);
    expectSignInCompleted();
  });
});

describe('code resend', () => {
  beforeEach(() => launchApp('sign-in/signUp/new@example.com'));

  it('is not offered for the first 30 seconds', async () => {
    await advanceTime(29_000);

    expect(screen.queryByLabelText('Send a new code')).toBeNull();
  });

  it('mails a new code and restarts the wait', async () => {
    await advanceTime(31_000);

    await press('Send a new code');

    expect(getBodies('/auth/codes')).toMatchObject([{ email: 'new@example.com' }]);
    expect(screen.getByText('Send a new code in 30 s')).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  beforeEach(() => launchApp('sign-in'));

  it('sets the password of the email typed at sign-in', async () => {
    device.backend.auth.addUser();

    await submitPasswordReset();

    expect(getBodies('/auth/password-reset')).toEqual([
      { email: 'ana@example.com', code: CODE, password: PASSWORD },
    ]);
    expectSignInCompleted();
  });

  it('continues as a sign-up for an email without an account', async () => {
    const refusal = new Refusal(404, 'account_not_found');
    device.backend.api.refuse('post', '/auth/password-reset', refusal);
    await submitPasswordReset();

    await typeText('Display name', 'Ana');
    await press('Create account');

    expectSignInCompleted();
  });
});

describe('provider sign-in', () => {
  beforeEach(() => {
    device.backend.auth.providers = ['google'];
  });

  it('offers only the configured providers', async () => {
    await launchApp('sign-in');

    expect(screen.getByLabelText('Continue with Google')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Continue with Apple')).toBeNull();
  });

  it('redeems the one-time code with its PKCE verifier', async () => {
    device.backend.auth.addUser({ id: 'user-google', authProvider: 'google' });
    await launchApp('sign-in');

    await press('Continue with Google');

    expect(getBodies('/auth/oauth')).toEqual([
      { code: 'one-time-code', codeVerifier: 'pkce-verifier', language: 'en' },
    ]);
    expectSignInCompleted();
  });

  it.each([
    ['sign-in', 'Sign in with email'],
    ['Profile', 'Continue with Google'],
  ])('asks a new user for a display name, starting at %s', async (startScreen, firstButton) => {
    await launchApp('profile');
    await press(firstButton);
    if (startScreen === 'sign-in') await press('Continue with Google');
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('');

    await typeText('Display name', 'Ivana');
    await press('Save name');

    expect(screen.getByLabelText(/^Ivana, Signed in with Google/)).toBeOnTheScreen();
  });

  // On Android the redirect reaches every Linking listener, React Navigation's included.
  it('stays on sign-in when the redirect arrives as a link', async () => {
    jest.mocked(Linking.addEventListener).mockClear();
    await launchApp('sign-in');
    const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;

    await act(async () => listener({ url: 'peron://oauth?state=state&code=one-time-code' }));
    await advanceTime();

    expect(screen.getByLabelText('Continue with Google')).toBeOnTheScreen();
  });

  it('shows no error after a cancellation', async () => {
    device.adapters.oauthBrowser.authorize.mockResolvedValue(null);
    await launchApp('sign-in');

    await press('Continue with Google');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(getBodies('/auth/oauth')).toEqual([]);
  });

  it('reports a refused provider token', async () => {
    device.adapters.oauthBrowser.authorize.mockRejectedValue(new ApiError('oauth_failed', ''));
    await launchApp('sign-in');

    await press('Continue with Google');

    expect(screen.getByText(/^Signing in didn't work/)).toBeOnTheScreen();
  });
});
