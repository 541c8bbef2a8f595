import { buildWebApp } from './setup/expo.js';
import { bundleRouteCommand } from './setup/routeBundle.js';

buildWebApp();
bundleRouteCommand();
