// Every picture starts unmeasured, so those that were uploaded earlier are measured too.
export async function up(db) {
  await db.schema.alterTable('media', (table) =>
    table.integer('is_measured').notNullable().defaultTo(0),
  );
  await db.raw('create index media_unmeasured on media (state, trip_id) where is_measured = 0');
}

export async function down(db) {
  await db.raw('drop index media_unmeasured');
  await db.raw('alter table media drop column is_measured');
}
