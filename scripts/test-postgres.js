// npm run test:postgres -- [JEST ARGUMENTS] runs the server's tests on a throwaway PostgreSQL.
import { installDependencies } from './setup/dependencies.js';
import { run } from './setup/run.js';

installDependencies();
const { startThrowawayPostgres } = await import('./setup/postgres.js');
const env = { TEST_DATABASE_URL: await startThrowawayPostgres() };
run('npm', ['run', 'test:node', '--', ...process.argv.slice(2), '--roots', 'server'], { env });
