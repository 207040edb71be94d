import { barcodeSchema, productSchema } from '@pilas/core/api';
import type pg from 'pg';
import { z } from 'zod';
import type { HttpServer } from '../http/create-http-server.ts';
import { HttpError } from '../http/http-error.ts';
import { findProduct } from './product-repository.ts';

export function registerProductRoutes(server: HttpServer, pool: pg.Pool): void {
  server.get(
    '/products/:barcode',
    { schema: { params: z.object({ barcode: barcodeSchema }), response: { 200: productSchema } } },
    async ({ params }) => {
      const product = await findProduct(pool, params.barcode);
      if (!product) throw new HttpError(404, 'productNotFound', 'No product has this barcode');
      return product;
    },
  );
}
