const userId = (table, name) =>
  table.text(name).notNullable().references('users.id').onDelete('CASCADE');
const tripId = (table) =>
  table.text('trip_id').notNullable().references('trips.id').onDelete('CASCADE');

export async function up(db) {
  await db.schema.createTable('trips', (table) => {
    table.text('id').primary();
    userId(table, 'owner_id').index();
    table.text('status').notNullable();
    table.text('visibility').notNullable();
    table.text('start_date');
    table.bigInteger('updated_at').notNullable();
    table.bigInteger('undoable_since').index();
    table.text('version').notNullable();
    table.text('summary').notNullable();
    table.text('outsider_summary').notNullable();
    // The long columns come last, since SQLite reads a row only as far as it must.
    table.text('recent_changes').notNullable();
    table.text('document').notNullable();
  });
  await db.raw(`create unique index trips_one_live on trips (owner_id) where status = 'live'`);

  await db.schema.createTable('trip_members', (table) => {
    tripId(table);
    userId(table, 'user_id').index();
    table.text('role').notNullable();
    table.text('invite_state').notNullable();
    table.bigInteger('invited_at');
    table.primary(['trip_id', 'user_id']);
  });
  await db.schema.createTable('follows', (table) => {
    userId(table, 'follower_id');
    userId(table, 'followee_id').index();
    table.bigInteger('created_at').notNullable();
    table.primary(['follower_id', 'followee_id']);
  });
  await db.schema.createTable('applied_edits', (table) => {
    tripId(table);
    table.text('edit_id').notNullable();
    table.text('refusal');
    table.primary(['trip_id', 'edit_id']);
  });
  await db.schema.createTable('media', (table) => {
    tripId(table);
    table.text('item_id').notNullable();
    userId(table, 'added_by').index();
    table.text('kind').notNullable();
    table.text('state').notNullable();
    table.text('audience').notNullable();
    table.primary(['trip_id', 'item_id']);
  });
  await db.schema.createTable('deleted_trips', (table) => table.text('id').primary());
  await db.schema.createTable('discarded_folders', (table) => table.text('folder').primary());
}

export async function down(db) {
  const dependents = ['media', 'applied_edits', 'follows', 'trip_members'];
  for (const table of ['discarded_folders', 'deleted_trips', ...dependents, 'trips']) {
    await db.schema.dropTable(table);
  }
}
