import createProductionConfig from './app.config';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

it.each(['', 'http://api.holdpoint.test'])('refuses a production build with the API URL %j', (apiUrl) => {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;

  expect(createProductionConfig).toThrow('needs EXPO_PUBLIC_API_URL');
});

it('removes a trailing slash from the API URL', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.holdpoint.test/';

  expect(createProductionConfig().extra?.apiUrl).toBe('https://api.holdpoint.test');
});
