import { installDependencies } from './setup/dependencies.js';
import { expo } from './setup/expo.js';

installDependencies();
expo(['start', '--dev-client', ...process.argv.slice(2)]);
