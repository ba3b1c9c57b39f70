import { readApiUrl } from './readApiUrl';

it.each([
  [{ NODE_ENV: 'production', API_URL: 'https://api.example.com' }, 'https://api.example.com'],
  [{ NODE_ENV: 'production', API_URL: ' HTTPS://example.com/api/ ' }, 'https://example.com/api'],
  [{ NODE_ENV: 'development', API_URL: 'http://localhost:8000' }, 'http://localhost:8000'],
])('accepts %j', (environment, expectedUrl) => {
  expect(readApiUrl(environment)).toBe(expectedUrl);
});

it.each([
  [{ NODE_ENV: 'production' }, 'API_URL is not set'],
  [{ NODE_ENV: 'production', API_URL: ' ' }, 'API_URL is not set'],
  [{ NODE_ENV: 'production', API_URL: 'http://api.example.com' }, 'must start with https:// in'],
  [{ EAS_BUILD_PROFILE: 'preview', API_URL: 'http://api.example.com' }, 'with https:// in'],
  [{ NODE_ENV: 'production', API_URL: 'api.example.com' }, 'must start with https:// in'],
  [{ NODE_ENV: 'development', API_URL: 'localhost:8000' }, 'with https:// or http://'],
])('refuses %j', (environment, expectedMessage) => {
  expect(() => readApiUrl(environment)).toThrow(expectedMessage);
});

it('accepts a missing address before Expo has loaded .env', () => {
  expect(readApiUrl({})).toBeUndefined();
});
