import type { ProductReportReason, ReplyReportReason, ReportRequest } from '@pilas/core/api';
import type { Queryable } from '../database/pool.ts';

export interface Report {
  id: string;
  kind: ReportRequest['kind'];
  barcode: string;
  productName: string | null;
  reason: ProductReportReason | ReplyReportReason;
  note: string | null;
  reply: string | null;
  createdAt: Date;
}

interface ReportFilter {
  barcode?: string;
  limit: number;
  offset?: number;
}

/** Returns the report's id, or null if no product has the barcode. */
export async function insertReport(database: Queryable, report: ReportRequest): Promise<string | null> {
  const reply = report.kind === 'assistantReply' ? report.reply : null;
  const { rows } = await database.query<{ id: string }>(
    `INSERT INTO reports (barcode, kind, reason, note, reply)
     SELECT barcode, $2, $3, $4, $5 FROM products WHERE barcode = $1 RETURNING id`,
    [report.barcode, report.kind, report.reason, report.note?.trim() || null, reply],
  );
  return rows[0]?.id ?? null;
}

/** Returns unresolved reports, oldest first. */
export async function listOpenReports(
  database: Queryable,
  { barcode, limit, offset = 0 }: ReportFilter,
): Promise<Report[]> {
  const { rows } = await database.query<Report>(
    `SELECT id, kind, barcode, name AS "productName", reason, note, reply, reports.created_at AS "createdAt"
     FROM reports JOIN products USING (barcode)
     WHERE resolved_at IS NULL AND ($1::text IS NULL OR barcode = $1)
     ORDER BY reports.created_at, id LIMIT $2 OFFSET $3`,
    [barcode, limit, offset],
  );
  return rows;
}

/** Also erases the note and the assistant's reply, which can mention the user's health. */
export async function resolveReport(database: Queryable, id: string): Promise<void> {
  await database.query(
    'UPDATE reports SET resolved_at = now(), note = NULL, reply = NULL WHERE id = $1 AND resolved_at IS NULL',
    [id],
  );
}
