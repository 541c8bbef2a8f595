export async function up(db) {
  await db.schema.createTable('users', (table) => {
    table.text('id').primary();
    table.text('email').unique();
    table.text('password_hash');
    table.text('identity').unique();
    table.text('handle').unique();
    table.text('display_name');
    table.text('avatar_id').unique();
    table.bigInteger('created_at').notNullable();
  });
  await db.schema.createTable('avatars', (table) => {
    table.text('user_id').primary().references('users.id').onDelete('CASCADE');
    table.binary('jpeg').notNullable();
  });
  await db.schema.createTable('sessions', (table) => {
    table.text('token_digest').primary();
    table.text('user_id').notNullable().index().references('users.id').onDelete('CASCADE');
    table.bigInteger('used_at').notNullable();
  });
  await db.schema.createTable('attempts', (table) => {
    table.text('key').primary();
    table.integer('hits').notNullable();
    table.bigInteger('reset_at').notNullable().index();
  });
}

export async function down(db) {
  for (const table of ['attempts', 'sessions', 'avatars', 'users'])
    await db.schema.dropTable(table);
}
