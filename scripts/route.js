// npm run -s route -- [OPTION] PATH... prints the route of photos, videos, folders or JSON lists.
import { installDependencies } from './setup/dependencies.js';
import { bundleRouteCommand } from './setup/routeBundle.js';

installDependencies();
bundleRouteCommand();
const { routeCommand } = await import('../bin/dist/command.js');
process.exitCode = await routeCommand(process.argv.slice(2));
