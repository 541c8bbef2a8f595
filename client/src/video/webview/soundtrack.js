/**
 * A track's AAC packets, repeated for the length of a video. Many browsers cannot encode AAC, so
 * they are copied as they are. The priming packet, which lies before time 0, goes in only once.
 */
export async function soundtrackOf(mediabunny, trackBytes, durationSec) {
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
