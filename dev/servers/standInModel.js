import { Buffer } from 'buffer';

/** Small, because every preview page downloads it. Its first chunk ends at 40%. */
export const STAND_IN_MODEL = {
  sizeBytes: 5 * 1024 * 1024,
  sha256: 'b1206abb876c9fab24d4afa2c58a457f15542ee372ad6ebd68df865f371b3e86',
};

/** Filler that only the fake speech engine accepts. Its chunks differ, so their order affects the checksum. */
export function createStandInModelBytes() {
  return Buffer.alloc(
    STAND_IN_MODEL.sizeBytes,
    'Saykeep stand-in voice model. ',
  );
}
