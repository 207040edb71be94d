const sampleRate = 22_050;
const frequencyHertz = 1976;
const durationSeconds = 0.11;
const attackSeconds = 0.006;
const releaseSeconds = 0.05;
const peakAmplitude = 0.5 * 0x7fff;
const bytesPerSample = 2;

/** Raised-cosine ramp from 0 to 1. A waveform that starts and ends at zero gain has no click. */
function getRampGain(progress: number) {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;
}

function buildWavHeader(dataLength: number) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + dataLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk length.
  header.writeUInt16LE(1, 20); // PCM.
  header.writeUInt16LE(1, 22); // Channel count.
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * bytesPerSample, 28);
  header.writeUInt16LE(bytesPerSample, 32);
  header.writeUInt16LE(bytesPerSample * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataLength, 40);
  return header;
}

/** Returns the scanner beep as a mono 16-bit PCM WAV file. */
export function synthesizeBeep() {
  const sampleCount = Math.round(sampleRate * durationSeconds);
  const samples = Buffer.alloc(sampleCount * bytesPerSample);
  for (let index = 0; index < sampleCount; index += 1) {
    const time = index / sampleRate;
    const gain = getRampGain(time / attackSeconds) * getRampGain((durationSeconds - time) / releaseSeconds);
    const value = peakAmplitude * gain * Math.sin(2 * Math.PI * frequencyHertz * time);
    samples.writeInt16LE(Math.round(value), index * bytesPerSample);
  }
  return Buffer.concat([buildWavHeader(samples.length), samples]);
}
