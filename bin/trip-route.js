#!/usr/bin/env node
const USAGE = `Usage:
  trip-route                          serve the app (settings: PORT, DATA_DIR, or a .env file)
  trip-route route [OPTION] PATH...   print the route of some photos as JSON or GPX
  trip-route reset-password EMAIL     print a one-time link that sets the account's password`;

const [command, ...args] = process.argv.slice(2);

if (command === undefined) {
  await import('../server/src/index.js');
} else if (command === 'route') {
  const { routeCommand } = await import('./dist/command.js');
  process.exitCode = await routeCommand(args);
} else if (command === 'reset-password') {
  const { resetCommand } = await import('../server/src/resetCommand.js');
  process.exitCode = await resetCommand(args);
} else if (['--help', '-h'].includes(command)) {
  console.log(USAGE);
} else {
  console.error(`There is no command "${command}".\n\n${USAGE}`);
  process.exitCode = 1;
}
