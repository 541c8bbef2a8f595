import noop from 'lodash/noop';
import { FRAMES_PER_SEC } from '#core/video';
import { orLog } from '../../../utils/errors';

/** H.264 at level 4, which short-video apps all take: High, Main, and Baseline, the best first. */
const CODECS = ['avc1.640028', 'avc1.4d0028', 'avc1.42e028'];
/** 16 Mbit/s at 1080 × 1920. Half of that smears the moving map. */
const BITS_PER_PIXEL_SEC = 7.7;
const CHUNK_BYTES = 2 ** 19;
const FRAME_SEC = 1 / FRAMES_PER_SEC;
/** Drawing runs a few pictures ahead, so that it goes on while the encoder repeats a still one. */
const QUEUE = { highWaterMark: 4, size: ({ isNew }) => Number(isNew) };
/** Those in the queue, the five that the encoder takes in, and the one that is being drawn. */
export const PICTURES_AT_ONCE = QUEUE.highWaterMark + 6;

const chooseBitrate = ({ width, height }) => Math.round(width * height * BITS_PER_PIXEL_SEC);

/**
 * A track's AAC packets, repeated for the length of a video. Many browsers cannot encode AAC, so
 * they are copied as they are. The priming packet, which lies before time 0, goes in only once.
 */
async function buildSoundtrack(mediabunny, trackBytes, durationSec) {
  const { BufferSource, EncodedPacketSink, Input, MP4 } = mediabunny;
  const input = new Input({ source: new BufferSource(trackBytes), formats: [MP4] });
  const track = await input.getPrimaryAudioTrack();
  const all = [];
  for await (const packet of new EncodedPacketSink(track).packets()) all.push(packet);

  const [priming, ...loop] = all;
  const { duration } = loop[0];
  // Rounded down, since the next packet would hold the first instant of one more beat.
  const looped = Array.from({ length: Math.floor(durationSec / duration) - 1 }, (_, at) =>
    loop[at % loop.length].clone({ timestamp: at * duration, duration }),
  );
  return {
    decoderConfig: await track.getDecoderConfig(),
    packets: [priming.clone({ timestamp: -duration, duration }), ...looped],
  };
}

/** The best codec that this device encodes at a size. An Android phone may offer only Baseline. */
export async function chooseCodec(size) {
  for (const codec of CODECS) {
    const wanted = { ...size, codec, bitrate: chooseBitrate(size) };
    if ((await globalThis.VideoEncoder?.isConfigSupported(wanted))?.supported) return codec;
  }
  throw new Error(
    globalThis.isSecureContext
      ? 'This device has no video encoder. Export needs iOS 16.4 or later, or an up-to-date Android System WebView or browser.'
      : 'There is no video encoder over plain http. Open the app over https or on localhost.',
  );
}

/**
 * Writes an MP4 piece by piece through `write(bytes, position)`, so that it is never in memory
 * whole. `drawFrame(frame)` resolves to a canvas, or to null if the picture has not changed.
 */
export async function encodeVideo(mediabunny, job) {
  const { size, codec, drawFrame, durationSec, trackBytes, write, onFrame, signal } = job;
  const { EncodedAudioPacketSource, VideoSample, VideoSampleSource } = mediabunny;
  const { Mp4OutputFormat, Output, StreamTarget } = mediabunny;
  const frameCount = Math.floor(durationSec * FRAMES_PER_SEC + 1e-6);
  const { packets, decoderConfig } = await buildSoundtrack(mediabunny, trackBytes, durationSec);
  const file = new WritableStream({ write: ({ data, position }) => write(data, position) });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: new StreamTarget(file, { chunked: true, chunkSize: CHUNK_BYTES }),
  });
  const video = new VideoSampleSource({
    codec: 'avc',
    fullCodecString: codec,
    bitrate: chooseBitrate(size),
  });
  const audio = new EncodedAudioPacketSource('aac');
  output.addVideoTrack(video, { frameRate: FRAMES_PER_SEC, maximumPacketCount: frameCount });
  output.addAudioTrack(audio, { maximumPacketCount: packets.length });

  /** The picture that is being encoded, then those that wait their turn. */
  const pictures = [];
  let [drawn, sent] = [0, 0];
  let drawing;

  async function draw(frames) {
    const canvas = await drawFrame(drawn);
    if (canvas) pictures.push(new VideoSample(canvas, { timestamp: 0, duration: FRAME_SEC }));
    frames.enqueue({ frame: drawn, isNew: Boolean(canvas) });
    if (++drawn === frameCount) frames.close();
    // The encoder takes its next frame only between tasks, and should work while one is drawn.
    if (canvas) await globalThis.scheduler?.postTask(noop);
  }

  async function encode({ frame, isNew }) {
    signal.throwIfAborted();
    if (isNew && frame > 0) pictures.shift().close();
    pictures[0].setTimestamp(frame / FRAMES_PER_SEC);
    await video.add(pictures[0]);
    const due = Math.ceil((packets.length * (frame + 1)) / frameCount);
    for (; sent < due; sent += 1) await audio.add(packets[sent], { decoderConfig });
    onFrame(frame, frameCount);
  }

  try {
    await output.start();
    const pull = (frames) => (drawing = draw(frames));
    await new ReadableStream({ pull }, QUEUE).pipeTo(new WritableStream({ write: encode }));
    await output.finalize();
  } catch (error) {
    await output.cancel().catch(orLog('Cancelling the encoder'));
    throw error;
  } finally {
    // A stream that is broken off does not wait for the frame that is being drawn.
    await Promise.allSettled([drawing]);
    for (const picture of pictures) picture.close();
  }
}
