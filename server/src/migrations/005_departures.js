export async function up(db) {
  await db.schema.createTable('former_members', (table) => {
    table.text('trip_id').notNullable().references('trips.id').onDelete('CASCADE');
    table.text('user_id').notNullable().references('users.id').onDelete('CASCADE').index();
    table.primary(['trip_id', 'user_id']);
  });
  await db.schema.alterTable('deleted_trips', (table) => table.text('owner_digest'));
}

export async function down(db) {
  await db.schema.alterTable('deleted_trips', (table) => table.dropColumn('owner_digest'));
  await db.schema.dropTable('former_members');
}
