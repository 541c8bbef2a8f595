import { audienceWords } from '../../src/components/sharing/audienceWords';
import { whyNotPublish } from '../../src/components/sharing/publishWords';

test.each([
  ['published', 'private', /^The trip is private/],
  ['draft', 'public', /^Once the trip is published, anyone/],
  ['live', 'followers', /^The trip is shared: the owner's followers/],
  ['published', 'public', /^The trip is shared: anyone/],
])('a %s trip that is %s names its audience', (status, visibility, words) => {
  expect(audienceWords({ status, visibility })).toMatch(words);
});

test.each([
  [['in the tray'], 2, null],
  [['in the tray'], 1, 'Waiting for uploads: 1 of 3 done.'],
  [['at a stop'], 2, '1 photo did not upload. Retry or remove to publish.'],
])('with %p failed and %d of 3 uploaded, Publish waits for: %s', (failedItemIds, done, why) => {
  const route = { title: 'Rome', stops: [{}], stopCount: 1, trayItemIds: ['in the tray'] };
  expect(whyNotPublish(route, { total: 3, done, failedItemIds }, true)).toBe(why);
});
