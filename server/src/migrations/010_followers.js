import { foldName } from '#core/sharing';

export async function up(db) {
  await db.schema.alterTable('follows', (table) =>
    table.text('state').notNullable().defaultTo('following'),
  );
  await db.schema.alterTable('users', (table) => {
    table.integer('approves_followers').notNullable().defaultTo(0);
    table.text('folded_name');
  });
  for (const user of await db('users').whereNotNull('display_name').select('id', 'display_name')) {
    await db('users')
      .where({ id: user.id })
      .update({ folded_name: foldName(user.display_name) });
  }
  await db.schema.alterTable('former_members', (table) => table.text('title'));

  // Filled for each trip when it is refreshed, as every trip is after an update.
  await db.schema.createTable('magnet_trips', (table) => {
    for (const column of ['user_id', 'place_key', 'trip_id']) table.text(column).notNullable();
    table.double('lat').notNullable();
    table.double('lon').notNullable();
    table.bigInteger('earned_at').notNullable();
    table.primary(['user_id', 'place_key', 'trip_id']);
    table.index(['trip_id', 'user_id']);
    table
      .foreign(['trip_id', 'user_id'])
      .references(['trip_id', 'user_id'])
      .inTable('trip_members')
      .onDelete('CASCADE');
  });
  await db.schema.alterTable('magnets', (table) =>
    table.bigInteger('kept_from').notNullable().defaultTo(0),
  );
  await db('trips').update({ edition: '' });

  await db.raw('drop index trips_explore');
  await db.raw(
    `create index trips_explore on trips (visibility, published_at, id) where published_at is not null`,
  );
}

export async function down() {
  throw new Error('Removed followers would follow again. Restore a backup.');
}
