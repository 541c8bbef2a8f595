import { installDependencies } from './setup/dependencies.js';
import { buildWebApp } from './setup/expo.js';

installDependencies();
buildWebApp();
await import('../server/src/index.js');
