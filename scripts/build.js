import { buildWebApp } from './setup/expo.js';

buildWebApp();
