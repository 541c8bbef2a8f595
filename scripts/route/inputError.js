/** A fault in what the command was given. Its message is all that the user needs to see. */
export class InputError extends Error {}

const SYSTEM_CAUSES = {
  EACCES: 'Permission to read it is denied.',
  ELOOP: 'It is a link that leads in a circle.',
  ENOENT: 'There is no such file or folder.',
  ENOTDIR: 'There is no such file or folder.',
  EPERM: 'Permission to read it is denied.',
};

export const describeCause = (error) => SYSTEM_CAUSES[error.code] ?? error.message;
