import { joinSql, sql } from './sql';

describe('sql', () => {
  it('binds values as parameters', () => {
    expect(sql`SELECT ${"Payne's"}, ${null}`).toEqual({ sql: 'SELECT ?, ?', parameters: ["Payne's", null] });
  });

  it('inlines a nested statement with its parameters in text order', () => {
    expect(sql`SELECT ${1}, ${sql`abs(${2})`}, ${3}`).toEqual({
      sql: 'SELECT ?, abs(?), ?',
      parameters: [1, 2, 3],
    });
  });
});

describe('joinSql', () => {
  it('inserts the separator between parts', () => {
    expect(joinSql([sql`TRUE`, 1], ' AND ')).toEqual({ sql: 'TRUE AND ?', parameters: [1] });
  });
});
