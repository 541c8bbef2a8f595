import { z } from 'zod';
import { MAX_PHOTOS_PER_STOP, PACES, VIDEO_FORMATS } from '#core/video';
import { orLog } from '../../utils/errors';
import { videoUri } from '../device/studioFiles';
import { readRecord, recordKey, writeRecord } from '../sync/records';

const projectKey = (userId, tripId) => recordKey('video-projects', userId, tripId, 'project.json');

export const CUT_OFF = 'The export was cut off. Keep this screen open until it is done.';

/** Whatever is missing or unreadable takes its default. */
const projectSchema = z.object({
  aspect: z.enum(Object.keys(VIDEO_FORMATS)).catch('9:16'),
  mapStyle: z.int().catch(1),
  pace: z.enum(Object.keys(PACES)).catch('normal'),
  trackId: z.string().nullable().catch(null),
  photosPerStop: z.int().min(1).max(MAX_PHOTOS_PER_STOP).catch(3),
  exportState: z.enum(['idle', 'rendering', 'done', 'failed']).catch('idle'),
  failure: z.string().nullable().catch(null),
  edition: z.string().nullable().catch(null),
  leftOutCount: z.int().catch(0),
});

/** A trip's video options, and how its last export ended. */
export async function loadProject(userId, tripId) {
  const saved = await readRecord(projectKey(userId, tripId)).catch(
    orLog('Reading video options', null),
  );
  const project = projectSchema.parse(saved ?? {});
  if (project.exportState === 'rendering') {
    return { ...project, exportState: 'failed', failure: CUT_OFF };
  }
  if (project.exportState !== 'done') return project;
  const outputUri = await videoUri(userId, tripId);
  return { ...project, outputUri, exportState: outputUri ? 'done' : 'idle' };
}

/** The file's address is not kept: it differs from one start of the app to the next. */
export const saveProject = (userId, tripId, project) =>
  writeRecord(projectKey(userId, tripId), projectSchema.parse(project));
