import { cacheStatements } from '@/adapters/statement-cache';

/** The stand-in statement returns its parameters as rows. */
function createConnection() {
  const statement = {
    executeAsync: jest.fn(async (parameters) => ({ getAllAsync: async () => parameters })),
    finalizeAsync: jest.fn(),
  };
  const database = { prepareAsync: jest.fn(async () => statement), closeAsync: jest.fn() };
  return { statement, database, connection: cacheStatements(database) };
}

test('prepares a repeated statement once', async () => {
  const { database, connection } = createConnection();
  await connection.getAllAsync('SELECT ?', [1]);
  expect(await connection.getAllAsync('SELECT ?', [2])).toEqual([2]);
  expect(database.prepareAsync).toHaveBeenCalledTimes(1);
});

test('replaces a statement that failed', async () => {
  const { statement, database, connection } = createConnection();
  statement.executeAsync.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(connection.getAllAsync('END', [])).rejects.toThrow('disk is full');
  await connection.getAllAsync('END', []);
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  expect(database.prepareAsync).toHaveBeenCalledTimes(2);
});

test('closes the database although a statement fails to finalize', async () => {
  const { statement, database, connection } = createConnection();
  statement.finalizeAsync.mockRejectedValue(new Error('disk I/O error'));
  await connection.getAllAsync('BEGIN', []);
  await connection.closeAsync();
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});
