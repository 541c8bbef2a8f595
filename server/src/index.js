import dotenv from 'dotenv';
import once from 'lodash/once.js';
import { readConfig } from './config.js';
import { openContext } from './context.js';
import { listen } from './listen.js';

dotenv.config({ quiet: true });

function describeFailure(error) {
  if (error.code === 'EADDRINUSE') return `Port ${error.port} is in use. Set PORT to another.`;
  return error.message || error.code;
}

try {
  const { url, stop } = await listen(await openContext(readConfig(process.env)));
  const shutDown = once(() => stop().then(() => process.exit(0)));
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
  console.log(`Trip Route is running at ${url}`);
  if (!process.env.HOST)
    console.log('It serves this machine alone. For a phone, set HOST=0.0.0.0.');
} catch (error) {
  console.error(`Trip Route could not start. ${describeFailure(error)}`);
  process.exit(1);
}
