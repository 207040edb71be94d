import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

const sqlJs = initSqlJs();

/** An in-memory SQLite database with the methods of expo-sqlite that the app uses. */
export async function createSqlJsConnection() {
  const database = new (await sqlJs).Database();
  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
    },
    async getAllAsync(sql, parameters) {
      const statement = database.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
  };
}
