import type pg from 'pg';
import type { HttpServer } from '../http/create-http-server.ts';
import { registerProductRoutes } from './product-routes.ts';

/** Registers everything that reads or maintains the product catalog. */
export function registerCatalog(server: HttpServer, pool: pg.Pool): void {
  registerProductRoutes(server, pool);
}
