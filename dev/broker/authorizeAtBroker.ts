/** Acts as the system browser up to the broker's redirect, and returns its path and query. */
export async function authorizeAtBroker(
  authorizationUrl: string,
  scenario: string,
) {
  const getLocation = (response: Response) =>
    response.headers.get('location') ?? '';
  const authorization = await fetch(authorizationUrl, { redirect: 'manual' });
  const cookie = authorization.headers
    .getSetCookie()
    .map(header => header.split(';')[0])
    .join('; ');
  const options = { redirect: 'manual', headers: { cookie } } as const;
  const interaction = await fetch(getLocation(authorization), {
    ...options,
    method: 'POST',
    body: new URLSearchParams({ scenario }),
  });
  const callbackUrl = new URL(
    getLocation(await fetch(getLocation(interaction), options)),
  );
  return callbackUrl.pathname + callbackUrl.search;
}
