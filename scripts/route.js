// npm run -s route -- [--read] PATH... prints the route of photos, videos, folders or JSON lists.
import { installDependencies } from './setup/dependencies.js';

installDependencies();
const { routeCommand } = await import('./route/command.js');
process.exitCode = await routeCommand(process.argv.slice(2));
