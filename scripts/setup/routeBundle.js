// The route command is made of over 500 modules, and Node takes longer to load them one by one than
// to read 2,000 photos. So it runs from a few files, made anew when their sources change. Each has
// only the modules that it uses, since package.json says that ours have no side effects.
import { run } from './run.js';
import { whenChanged } from './stamp.js';

const SOURCES = ['core/src', 'scripts/route', 'server/src/services', 'package-lock.json'];

export const bundleRouteCommand = () =>
  whenChanged(SOURCES, 'bin/dist/.built', () => run('node', ['scripts/setup/writeRouteBundle.js']));
