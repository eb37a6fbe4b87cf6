import { FILE_OR_HEALTH_URL } from './pageUrls';

test.each(['/health', '/health?verbose', '/favicon.ico', '/static/entry.js?v=2'])(
  '%s is not a page of the app',
  (url) => {
    expect(url).toMatch(FILE_OR_HEALTH_URL);
  }
);

test.each(['/', '/stock', '/healthy-loaf', '/stock?search=1.5'])(
  '%s is a page of the app',
  (url) => {
    expect(url).not.toMatch(FILE_OR_HEALTH_URL);
  }
);
