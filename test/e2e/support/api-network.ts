import type { BrowserContext, Request, Route } from 'playwright-core';

/** Restores normal responses, and releases the requests that were held. */
export type RestoreResponses = () => void;

export interface ApiNetwork {
  /** Every request that the app has sent to the API, oldest first, including those that failed. */
  apiRequests: Request[];
  /** Fails every API request, as in airplane mode. The app's own files still load, as on a phone. */
  goOffline(): void;
  goOnline(): void;
  /** Holds the requests whose path and query match `pathPattern`. */
  delayResponses(pathPattern: RegExp): RestoreResponses;
  /** Answers the matching requests with an error in the API's format. */
  failResponses(pathPattern: RegExp, status?: number, errorCode?: string): RestoreResponses;
  /** Answers the matching requests with `json`. */
  stubResponses(pathPattern: RegExp, json: unknown, status?: number): RestoreResponses;
}

interface Interceptor {
  pathPattern: RegExp;
  handleRoute(route: Route): Promise<void>;
}

export async function controlApiNetwork(context: BrowserContext, apiUrl: string): Promise<ApiNetwork> {
  const apiRequests: Request[] = [];
  const interceptors = new Set<Interceptor>();
  let isOffline = false;

  function dispatchRoute(route: Route): Promise<void> {
    if (isOffline) return route.abort('internetdisconnected');
    const requestPath = route.request().url().slice(apiUrl.length);
    const interceptor = [...interceptors].findLast(({ pathPattern }) => pathPattern.test(requestPath));
    return interceptor ? interceptor.handleRoute(route) : route.continue();
  }

  function addInterceptor(interceptor: Interceptor): RestoreResponses {
    interceptors.add(interceptor);
    return () => void interceptors.delete(interceptor);
  }

  function stubResponses(pathPattern: RegExp, json: unknown, status = 200): RestoreResponses {
    return addInterceptor({ pathPattern, handleRoute: (route) => route.fulfill({ status, json }) });
  }

  function delayResponses(pathPattern: RegExp): RestoreResponses {
    const heldRoutes: Route[] = [];
    const removeInterceptor = addInterceptor({
      pathPattern,
      handleRoute: async (route) => void heldRoutes.push(route),
    });
    return () => {
      removeInterceptor();
      for (const route of heldRoutes.splice(0)) void dispatchRoute(route);
    };
  }

  await context.route(`${apiUrl}/**`, (route) => {
    apiRequests.push(route.request());
    return dispatchRoute(route);
  });

  return {
    apiRequests,
    goOffline: () => void (isOffline = true),
    goOnline: () => void (isOffline = false),
    delayResponses,
    stubResponses,
    failResponses: (pathPattern, status = 500, code = 'internalError') =>
      stubResponses(pathPattern, { error: { code, message: 'Simulated failure.' } }, status),
  };
}
