// A picture is due for its lookup from the moment its row exists, so no crash can lose one.
export const up = (db) =>
  db.schema.alterTable('media', (table) => {
    table.bigInteger('lookup_due_at').defaultTo(0);
    table.index(['state', 'lookup_due_at']);
  });

export const down = (db) =>
  db.schema.alterTable('media', (table) => {
    table.dropIndex(['state', 'lookup_due_at']);
    table.dropColumn('lookup_due_at');
  });
