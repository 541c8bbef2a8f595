// A trip's text is cut into pages at its next change. Until then all of it is on the first.
import { withAllChanges } from '#core/sync';

async function readTrip(db, tripId) {
  const ofTrip = (table) => db(table).where({ trip_id: tripId });
  const { version, document } = await ofTrip('trip_snapshots').first();
  const start = ofTrip('trip_changes').where({ from_version: version }).select('position');
  const since = await ofTrip('trip_changes').where('position', '>=', start).orderBy('position');
  const changes = since.map((row) => JSON.parse(row.changes));
  return withAllChanges(JSON.parse(document), changes);
}

export async function up(db) {
  await db.schema.createTable('trip_pages', (table) => {
    table.text('trip_id').notNullable().references('trips.id').onDelete('CASCADE');
    table.integer('position').notNullable();
    table.text('version').notNullable();
    table.text('document').notNullable();
    table.primary(['trip_id', 'position']);
  });
  for (const { id, version } of await db('trips').select('id', 'version')) {
    const document = JSON.stringify({ outline: await readTrip(db, id) });
    await db('trip_pages').insert({ trip_id: id, position: 0, version, document });
  }
  await db.schema.dropTable('trip_snapshots');
  await db.raw('alter table trips drop column snapshot_due');
  // Every answer about a trip counts its pictures.
  await db.schema.alterTable('media', (table) => table.index(['trip_id', 'audience', 'state']));
}

export async function down() {
  throw new Error('Trips cannot be turned back into their older format. Restore a backup.');
}
