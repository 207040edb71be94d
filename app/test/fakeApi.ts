export const apiUrl = 'https://api.pilas.example';

export function createJsonResponse(body, status = 200) {
  return createTextResponse(JSON.stringify(body), status);
}

export function createTextResponse(text, status = 200) {
  return { ok: status < 300, status, headers: new Map(), json: async () => JSON.parse(text) };
}

export function createErrorResponse(status, code) {
  return createJsonResponse({ error: { code, message: code } }, status);
}

/** Never answers, and rejects when the request is aborted, as fetch does. */
export function waitForAbort({ signal }) {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));
}

/** Serves `products` and `alternatives` (by barcode). `addRoute` adds or overrides any other route. */
export function createFakeApi({ products = [], alternatives = {} } = {}) {
  const routes = [];
  const api = {
    products,
    isOffline: false,
    /** Every request so far, as `{ method, path, body, headers, signal }`; a JSON body is parsed. */
    requests: [],
    /** `handler(request, match)` returns a response. Later routes take precedence. */
    addRoute(method, pathPattern, handler) {
      routes.unshift({ method, pathPattern, handler });
    },
    async fetch(url, init) {
      const body = typeof init.body === 'string' ? JSON.parse(init.body) : init.body;
      const request = { ...init, path: url.slice(apiUrl.length), body };
      api.requests.push(request);
      if (api.isOffline) throw new TypeError('Network request failed');

      const route = routes.find(
        ({ method, pathPattern }) => method === request.method && pathPattern.test(request.path),
      );
      return route
        ? route.handler(request, request.path.match(route.pathPattern))
        : createErrorResponse(404, 'routeNotFound');
    },
  };

  api.addRoute('GET', /^\/products\/(\d+)$/, (_, [, barcode]) => {
    const product = api.products.find((candidate) => candidate.barcode === barcode);
    return product ? createJsonResponse(product) : createErrorResponse(404, 'productNotFound');
  });
  api.addRoute('GET', /^\/products\/(\d+)\/alternatives/, (_, [, barcode]) =>
    createJsonResponse({ items: alternatives[barcode] ?? [] }),
  );
  return api;
}
