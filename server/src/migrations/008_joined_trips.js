// A trip that was joined to another is deleted, and its members' devices must learn where it went.
export const up = (db) =>
  db.schema.alterTable('deleted_trips', (table) => table.text('joined_to').index());

export async function down(db) {
  await db.schema.alterTable('deleted_trips', (table) => table.dropIndex('joined_to'));
  await db.schema.alterTable('deleted_trips', (table) => table.dropColumn('joined_to'));
}
