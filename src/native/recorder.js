import AudioStream from '@fugood/react-native-audio-pcm-stream';
import { Buffer } from 'buffer';
import { SAMPLE_RATE_HZ } from '../constants/audio';

/** 64 ms of audio, which is one bar of the waveform. */
const BUFFER_SIZE_BYTES = 2048;

let subscription = null;

function decodeSamples(base64) {
  // The copy starts at byte 0 of its own ArrayBuffer, which a Buffer need not.
  return new Int16Array(new Uint8Array(Buffer.from(base64, 'base64')).buffer);
}

/** Streams the microphone to memory. Nothing is written to a file. */
export const recorder = {
  /**
   * Rejects when a call or another app holds the microphone. A later
   * interruption raises no error: `onSamples` is just not called again.
   *
   * @param {(samples: Int16Array) => void} onSamples
   */
  async start(onSamples) {
    await AudioStream.init({
      sampleRate: SAMPLE_RATE_HZ,
      channels: 1,
      bitsPerSample: 16,
      bufferSize: BUFFER_SIZE_BYTES,
    });
    subscription = AudioStream.on('data', base64 =>
      onSamples(decodeSamples(base64)),
    );
    await AudioStream.start();
  },

  /** Resolves after the buffered samples have been delivered. */
  async stop() {
    await AudioStream.stop();
    subscription?.remove();
    subscription = null;
  },
};
