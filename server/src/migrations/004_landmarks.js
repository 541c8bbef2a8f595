// A picture is due for its lookup from the moment its row exists, so no crash can lose one.
export async function up(db) {
  await db.schema.alterTable('media', (table) => table.bigInteger('lookup_due_at').defaultTo(0));
  // Partial, or SQLite would search all uploads by `state` where one trip's are asked for.
  await db.raw(
    'create index media_lookups on media (state, lookup_due_at) where lookup_due_at is not null',
  );
}

export async function down(db) {
  await db.raw('drop index media_lookups');
  await db.raw('alter table media drop column lookup_due_at');
}
