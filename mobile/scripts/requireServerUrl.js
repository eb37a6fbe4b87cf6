/** Throws unless a release build for Android or iOS could connect to `serverUrl`. */
function requireServerUrl(serverUrl) {
  if (URL.canParse(serverUrl) && new URL(serverUrl).protocol === 'https:') return;
  const problem = serverUrl ? `is "${serverUrl}"` : 'is not set';
  throw new Error(
    `EXPO_PUBLIC_SERVER_URL ${problem}. A release build for Android or iOS needs the server's ` +
      'HTTPS address, such as https://books.example.com. Set it in the environment or mobile/.env.'
  );
}

module.exports = { requireServerUrl };
