// Brings the shipped prompt vectors up to date: `node scripts/data/landmarkPrompts.js`.
import { loadSiglip } from '../../server/src/services/landmarks/model/siglip.js';
import { PROMPT_TEXTS } from '../../server/src/services/landmarks/prompts.js';
import { shipVectors } from '../../server/src/services/landmarks/promptVectors.js';
import { modelSource } from '../landmark/modelSource.js';

await shipVectors(await loadSiglip(modelSource()), PROMPT_TEXTS);
console.log(`server/data/landmark-prompts.json: ${PROMPT_TEXTS.length} texts`);
