// npm run -s landmark -- FILE... prints the landmark that the server would see in each picture.
import { installDependencies } from './setup/dependencies.js';

installDependencies();
const { landmarkCommand } = await import('./landmark/command.js');
const { modelSource } = await import('./landmark/modelSource.js');
process.exitCode = await landmarkCommand(process.argv.slice(2), modelSource());
