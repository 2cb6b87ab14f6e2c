import getConfig from '../app.config';

function setEnvironment(variables) {
  jest.replaceProperty(process, 'env', variables);
}

afterEach(() => jest.restoreAllMocks());

it.each([undefined, '', 'http://api.example.org', 'api.example.org', 'https://'])(
  'refuses a release build with EXPO_PUBLIC_API_URL=%s',
  (apiUrl) => {
    setEnvironment({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl });

    expect(getConfig).toThrow('EXPO_PUBLIC_API_URL');
  },
);

it('accepts a release build with an HTTPS API URL', () => {
  setEnvironment({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://api.example.org' });

  expect(getConfig().name).toBe('Peron');
});

it('accepts a development build with an HTTP API URL', () => {
  setEnvironment({ NODE_ENV: 'development', EXPO_PUBLIC_API_URL: 'http://localhost:8000' });

  expect(getConfig().name).toBe('Peron');
});
