/** Enough for a voice, and five minutes of it stay under 10 MB. */
const SAMPLES_PER_SECOND = 16_000;
const HEADER_BYTES = 44;

/** Turns a browser's recording into 16-bit mono WAV, which every phone and browser plays. */
export async function toWav(recordingUri: string): Promise<Blob> {
  const recorded = await (await fetch(recordingUri)).arrayBuffer();
  const decoded = await new OfflineAudioContext(1, 1, SAMPLES_PER_SECOND).decodeAudioData(recorded);
  // A microphone may sound in one channel only, so all are mixed down.
  const mixer = new OfflineAudioContext(1, decoded.length, SAMPLES_PER_SECOND);
  const source = new AudioBufferSourceNode(mixer, { buffer: decoded });
  source.connect(mixer.destination);
  source.start();
  const samples = (await mixer.startRendering()).getChannelData(0);

  const file = new DataView(new ArrayBuffer(HEADER_BYTES + 2 * samples.length));
  const word = (at: number, text: string) => [...text].forEach((each, n) => file.setUint8(at + n, each.charCodeAt(0)));
  word(0, 'RIFF');
  file.setUint32(4, file.byteLength - 8, true);
  word(8, 'WAVEfmt ');
  file.setUint32(16, 16, true); // The length of the format's description.
  file.setUint16(20, 1, true); // Plain samples.
  file.setUint16(22, 1, true); // Channels.
  file.setUint32(24, SAMPLES_PER_SECOND, true);
  file.setUint32(28, 2 * SAMPLES_PER_SECOND, true); // Bytes in a second.
  file.setUint16(32, 2, true); // Bytes in a sample.
  file.setUint16(34, 16, true); // Bits in a sample.
  word(36, 'data');
  file.setUint32(40, 2 * samples.length, true);
  samples.forEach((level, n) => file.setInt16(HEADER_BYTES + 2 * n, Math.max(-1, Math.min(1, level)) * 0x7fff, true));
  return new Blob([file], { type: 'audio/wav' });
}
