import createProductionConfig from './app.config';

// Jest compiles the config's TypeScript imports itself.
jest.mock('tsx/cjs', () => ({}));

it.each(['', 'api.example.com', 'http://api.example.com'])(
  'rejects EXPO_PUBLIC_API_URL "%s"',
  (apiUrl) => {
    process.env.EXPO_PUBLIC_API_URL = apiUrl;

    expect(createProductionConfig).toThrow(new RegExp(`must be an https URL.*"${apiUrl}"`));
  },
);

it('passes an https EXPO_PUBLIC_API_URL to the app', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';

  expect(createProductionConfig().extra?.apiUrl).toBe('https://api.example.com');
});
