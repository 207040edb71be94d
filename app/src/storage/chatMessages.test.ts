import { createTestContext } from '../../test/createTestContext';
import { deleteChat, listExchanges, saveQuestion, saveReply } from './chatMessages';

const barcode = '9520000000011';
const reply = { id: 'reply', text: 'Yes.', kind: 'general' };

async function storeQuestions(...ids) {
  const { database } = await createTestContext();
  for (const id of ids) await saveQuestion(database, barcode, { id, text: id });
  return database;
}

it('attaches a late reply to its own question', async () => {
  const database = await storeQuestions('first', 'second');

  await saveReply(database, 'first', reply);

  expect(await listExchanges(database, barcode)).toMatchObject([
    { reply: { text: 'Yes.' } },
    { reply: null },
  ]);
});

it('moves a retried question to the end', async () => {
  const database = await storeQuestions('first', 'second', 'first');

  expect(await listExchanges(database, barcode)).toMatchObject([{ id: 'second' }, { id: 'first' }]);
});

it('keeps the chats of two products apart', async () => {
  const database = await storeQuestions('first');

  expect(await listExchanges(database, '9520000000028')).toEqual([]);
});

it('drops a reply to a deleted chat', async () => {
  const database = await storeQuestions('first');
  await deleteChat(database, barcode);

  await saveReply(database, 'first', reply);

  expect(await database.selectRows('SELECT * FROM chat_messages')).toEqual([]);
});
