import { v7 as uuidV7 } from 'uuid';

/** Returns a UUID. Later ids sort higher, which orders rows that share a timestamp. */
export function createId() {
  return uuidV7();
}
