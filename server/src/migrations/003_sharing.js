export async function up(db) {
  await db.schema.alterTable('trips', (table) => {
    table.bigInteger('published_at');
    table.index(['status', 'visibility', 'published_at', 'id'], 'trips_explore');
  });
  await db.schema.createTable('magnets', (table) => {
    table.text('id').primary();
    table.text('user_id').notNullable().references('users.id').onDelete('CASCADE');
    table.text('trip_id').index().references('trips.id').onDelete('SET NULL');
    table.text('type').notNullable();
    table.text('place_key').notNullable();
    table.text('name').notNullable();
    table.text('country').notNullable();
    table.text('country_code').notNullable();
    table.double('lat').notNullable();
    table.double('lon').notNullable();
    table.bigInteger('earned_at').notNullable();
    table.unique(['user_id', 'place_key']);
  });
}

export async function down(db) {
  await db.schema.dropTable('magnets');
  await db.raw('drop index trips_explore');
  await db.raw('alter table trips drop column published_at');
}
