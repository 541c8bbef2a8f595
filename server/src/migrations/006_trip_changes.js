// A trip's text leaves its row, which every edit writes.
const tripId = (table) =>
  table.text('trip_id').notNullable().references('trips.id').onDelete('CASCADE');

export async function up(db) {
  await db.schema.createTable('trip_snapshots', (table) => {
    tripId(table).primary();
    table.text('version').notNullable();
    table.text('document').notNullable();
  });
  await db.schema.createTable('trip_changes', (table) => {
    tripId(table);
    table.bigInteger('position').notNullable();
    table.text('from_version').notNullable();
    table.text('changes').notNullable();
    table.primary(['trip_id', 'position']);
  });
  await db.raw('insert into trip_snapshots select id, version, document from trips');

  // Knex would build SQLite's table anew, and the cascades would empty those that refer to it.
  for (const column of ['document', 'recent_changes']) {
    await db.raw('alter table trips drop column ??', [column]);
  }
  await db.schema.alterTable('trips', (table) => {
    table.bigInteger('changes_end').notNullable().defaultTo(0);
    table.bigInteger('snapshot_due').notNullable().defaultTo(0);
    table.text('edition').notNullable().defaultTo('');
  });
}

export async function down() {
  throw new Error('Trips cannot be turned back into their older format. Restore a backup.');
}
