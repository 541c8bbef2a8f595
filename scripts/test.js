import { installDependencies } from './setup/dependencies.js';
import { run } from './setup/run.js';

installDependencies();
run('npm', ['run', 'lint']);
run('npm', ['run', 'test:node', '--', '--coverage']);
run('npm', ['run', 'test:client', '--', '--coverage']);
run('npm', ['run', 'e2e']);
