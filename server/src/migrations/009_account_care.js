export async function up(db) {
  await db.schema.createTable('password_resets', (table) => {
    table.text('user_id').primary().references('users.id').onDelete('CASCADE');
    table.text('token_digest').notNullable().unique();
    table.bigInteger('expires_at').notNullable();
  });
  await db.schema.createTable('deleted_users', (table) => table.text('id_digest').primary());
  // Null until the picture is weighed, so those that were uploaded earlier are weighed too.
  await db.schema.alterTable('media', (table) => table.integer('bytes'));
}

export async function down(db) {
  await db.raw('alter table media drop column bytes');
  await db.schema.dropTable('deleted_users');
  await db.schema.dropTable('password_resets');
}
