import type { Referral } from '@pilas/core/assistant';
import type { SqlExecutor } from './database';

/** A `personalized` reply was written with the health profile, and can quote it. */
export type ReplyKind = 'general' | 'personalized' | Referral;

export interface Reply {
  text: string;
  kind: ReplyKind;
}

export interface Question {
  id: string;
  text: string;
}

/** A question without a reply is in flight, has failed, or was interrupted by a restart. */
export interface Exchange extends Question {
  reply: Reply | null;
}

/**
 * Returns the chat of `barcode`, oldest first. A reply is stored with its question's `created_at`, which is
 * unique within a chat, and with its kind as `status`.
 */
export async function listExchanges(executor: SqlExecutor, barcode: string): Promise<Exchange[]> {
  const rows = await executor.selectRows<Question & { replyText: string | null; replyKind: ReplyKind }>(
    `SELECT question.id, question.text, reply.text AS replyText, reply.status AS replyKind
     FROM chat_messages AS question LEFT JOIN chat_messages AS reply
       ON reply.barcode = question.barcode AND reply.created_at = question.created_at AND reply.role = 'assistant'
     WHERE question.barcode = ? AND question.role = 'user'
     ORDER BY question.created_at`,
    [barcode],
  );
  return rows.map(({ id, text, replyText, replyKind }) => ({
    id,
    text,
    reply: replyText === null ? null : { text: replyText, kind: replyKind },
  }));
}

/** Puts `question` at the end of the chat, also if it is already stored or the clock was set back. */
export function saveQuestion(executor: SqlExecutor, barcode: string, { id, text }: Question): Promise<void> {
  return executor.runStatement(
    `INSERT OR REPLACE INTO chat_messages (id, barcode, role, text, status, created_at)
     SELECT ?1, ?2, 'user', ?3, 'asked', max(?4, coalesce(max(created_at) + 1, 0))
     FROM chat_messages WHERE barcode = ?2`,
    [id, barcode, text, Date.now()],
  );
}

/** Stores nothing if the question has been deleted meanwhile. */
export function saveReply(
  executor: SqlExecutor,
  questionId: string,
  { id, text, kind }: Reply & { id: string },
): Promise<void> {
  return executor.runStatement(
    `INSERT INTO chat_messages (id, barcode, role, text, status, created_at)
     SELECT ?, barcode, 'assistant', ?, ?, created_at FROM chat_messages WHERE id = ?`,
    [id, text, kind, questionId],
  );
}

export function deleteChat(executor: SqlExecutor, barcode: string): Promise<void> {
  return executor.runStatement('DELETE FROM chat_messages WHERE barcode = ?', [barcode]);
}
