// npm run -s route -- [--read] PATH... prints the route of photos, videos, folders or JSON lists.
import { routeCommand } from './route/command.js';

process.exitCode = await routeCommand(process.argv.slice(2));
