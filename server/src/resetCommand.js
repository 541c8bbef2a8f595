// trip-route reset-password EMAIL
import fs from 'node:fs';
import dotenv from 'dotenv';
import { signInSchema } from '#core/accounts';
import { readConfig } from './config.js';
import { openDatabase } from './database.js';
import { RESET_HOURS, startReset } from './services/passwordChanges.js';

async function makeLink(args) {
  const { data: email } = signInSchema.shape.email.safeParse(args[0]);
  if (!email || args.length > 1) throw new Error('Usage: trip-route reset-password EMAIL');
  const config = readConfig(process.env);
  if (!config.databaseUrl && !fs.existsSync(config.databaseFile)) {
    throw new Error(`There is no database in ${config.dataDir}. Set DATA_DIR as for the server.`);
  }
  const db = await openDatabase(config);
  const token = await startReset(db, email).finally(() => db.destroy());
  if (!token) throw new Error(`No account has the address ${email}.`);
  return `${config.publicUrl}/reset-password?token=${token}`;
}

/** Prints a link that sets an account's password, and resolves to the exit status. */
export async function resetCommand(args) {
  dotenv.config({ quiet: true });
  try {
    console.log(await makeLink(args));
    console.error(
      `Pass this link to the account's owner. It works once, for ${RESET_HOURS} hours.`,
    );
    return 0;
  } catch (error) {
    console.error(error.message || error.code);
    return 1;
  }
}
