export const moderatorPassword = 'correct horse battery';

/** Opens the login page, and returns a client that keeps its cookies and its CSRF token. */
export async function openLogin(baseUrl: string) {
  const cookies: string[] = [];
  const getCookieHeader = () => cookies.map((cookie) => cookie.split(';')[0]).join('; ');

  async function send(path: string, fields?: Record<string, string>, origin = baseUrl) {
    const response = await fetch(`${origin}/moderation${path}`, {
      method: fields ? 'POST' : 'GET',
      body: fields && new URLSearchParams(fields),
      headers: { cookie: getCookieHeader() },
      redirect: 'manual',
    });
    cookies.push(...response.headers.getSetCookie());
    return response;
  }

  const [, _csrf = ''] = /name="_csrf" value="(.+?)"/.exec(await (await send('/login')).text()) ?? [];
  return {
    send,
    cookies,
    getCookieHeader,
    _csrf,
    signIn: (candidate = moderatorPassword) => send('/login', { _csrf, password: candidate }),
  };
}
