import { installDependencies } from './setup/dependencies.js';
import { buildWebApp } from './setup/expo.js';
import { run } from './setup/run.js';

installDependencies();
const { installBrowser } = await import('./setup/browser.js');
const { installFfmpeg } = await import('./setup/ffmpeg.js');
installBrowser();
installFfmpeg();
buildWebApp();
run('npx', ['playwright', 'test', ...process.argv.slice(2)]);
