// What a file's name says about when it was taken, for files that do not say so themselves.
import { dateOfDay, DAY_MS } from '../time/index.js';
import { timeFact } from './facts.js';
import { looksLikeScreenshot } from './fileNames.js';

const DATE = '((?:19|20)\\d\\d)[-_.]?(\\d\\d)[-_.]?(\\d\\d)';
const CLOCK = '(?:[-_ t]+| at )?(\\d\\d?)[-_.h]?(\\d\\d)[-_.m]?(\\d\\d)(?:\\s?([ap]m)\\b)?';
const CAMERA_WORDS = 'img|vid|mvimg|pxl|pano|burst|dsc|dji|win|wp|mov|timephoto|p|v';

const DAY = new RegExp(`(?:^|\\D)${DATE}`);
const DAY_AND_CLOCK = new RegExp(`(?:^|\\D)${DATE}${CLOCK}`, 'i');
const CAMERA_NAME = new RegExp(`^${DATE}|(?:^|[^a-z])(?:${CAMERA_WORDS})[-_ ]?${DATE}`, 'i');
// Pixel phones, and OneDrive for an iPhone's uploads.
const NAMED_IN_UTC = /(^|[^a-z])pxl_|\d{9}_ios/i;

// These apps name a picture after when it was sent or saved, which may be hours after it was taken.
const CHAT_APP =
  /whatsapp|-wa\d{4}|signal|viber|telegram|threema|kakaotalk|wechat|weixin|微信|mmexport|fb_img/i;
// Telegram on a computer, WhatsApp on an iPhone, and Telegram on Android, which adds milliseconds.
const CHAT_NAME = /(photo|video)([-_]\d{4}-\d\d-\d\d|_\d+@)|^(img|vid)_\d{8}_\d{6}_(?!00)\d{3}\b/i;
const DAY_FIRST = /@(\d\d)-(\d\d)-(\d{4})/;
const EPOCH_MS = /(?:^|\D)(1\d{12})(?!\d)/;

function dayInName(name) {
  const [, ms] = EPOCH_MS.exec(name) ?? [];
  if (ms) return dateOfDay(Math.floor(ms / DAY_MS));
  const date = DAY_FIRST.exec(name)?.slice(1).reverse() ?? DAY.exec(name)?.slice(1);
  return timeFact(`${date?.join('-')} 00:00`)?.localTime.slice(0, 10);
}

function timeInName(name) {
  const [, year, month, day, hour, minute, second, half = ''] = DAY_AND_CLOCK.exec(name) ?? [];
  const zone = NAMED_IN_UTC.test(name) ? 'Z' : '';
  return timeFact(`${year}-${month}-${day} ${hour}:${minute}:${second}${half}${zone}`);
}

/**
 * A `localTime` or a `utcTime` from a camera's name for a file, or only a `day` from a chat app's.
 * Other names say nothing, since editors and scanners write the time of saving.
 * @param {string} fileName Without its folder.
 * @returns {{ localTime?: string, utcTime?: string, day?: string }}
 */
export function readNamedTime(fileName) {
  if (CHAT_APP.test(fileName) || CHAT_NAME.test(fileName)) return { day: dayInName(fileName) };
  if (!CAMERA_NAME.test(fileName) && !looksLikeScreenshot(fileName)) return {};
  return timeInName(fileName) ?? { day: dayInName(fileName) };
}
