// Brings the shipped prompt vectors up to date: `node scripts/data/landmarkPrompts.js`.
import { loadSiglip } from '../../server/src/services/landmarks/model/siglip.js';
import { PROMPTS } from '../../server/src/services/landmarks/prompts.js';
import { shipVectors } from '../../server/src/services/landmarks/promptVectors.js';
import { modelSource } from '../landmark/modelSource.js';

await shipVectors(
  await loadSiglip(modelSource()),
  PROMPTS.map(({ text }) => text),
);
console.log(`server/data/landmark-prompts.json: ${PROMPTS.length} prompts`);
