/** Whisper takes mono, signed 16-bit samples at this rate, so the recorder produces them. */
export const SAMPLE_RATE_HZ = 16_000;
export const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;
