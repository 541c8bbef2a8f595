export const PERSON_COLUMNS = ['users.id', 'users.handle', 'users.display_name', 'users.avatar_id'];

/** All that others may know of a user. */
export const toPerson = (row) => ({
  id: row.id,
  handle: row.handle,
  displayName: row.display_name,
  avatarUrl: row.avatar_id ? `/api/avatars/${row.avatar_id}` : null,
});

/** A user as they see themselves. */
export const toAccount = (row) => ({
  ...toPerson(row),
  email: row.email,
  createdAt: new Date(row.created_at).toISOString(),
});
