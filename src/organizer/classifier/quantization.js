// Model numbers are stored as printable ASCII in a few long strings. Hermes maps
// a string straight from the bundle, so loading decodes nothing.
const FIRST_CHARACTER_CODE = 35;

/** A weight is an integer of at most this magnitude, and takes one character. */
export const MAX_WEIGHT = 45;

/** A vector component is an integer of at most this magnitude; two share a character. */
export const MAX_COMPONENT = 4;
const COMPONENT_LEVEL_COUNT = 2 * MAX_COMPONENT + 1;

/** Rounds `value` to the nearest integer in `[-limit, limit]`. */
export function quantizeValue(value, limit) {
  return Math.max(-limit, Math.min(limit, Math.round(value)));
}

export function encodeWeights(weights) {
  return String.fromCharCode(
    ...weights.map(weight => FIRST_CHARACTER_CODE + MAX_WEIGHT + weight),
  );
}

export function decodeWeight(encoded, index) {
  return encoded.charCodeAt(index) - FIRST_CHARACTER_CODE - MAX_WEIGHT;
}

export function encodeVector(components) {
  const characterCodes = [];
  for (let index = 0; index < components.length; index += 2) {
    const high = components[index] + MAX_COMPONENT;
    const low = components[index + 1] + MAX_COMPONENT;
    characterCodes.push(
      FIRST_CHARACTER_CODE + high * COMPONENT_LEVEL_COUNT + low,
    );
  }
  return String.fromCharCode(...characterCodes);
}

export function decodeVector(encoded) {
  const components = [];
  for (let index = 0; index < encoded.length; index += 1) {
    const pair = encoded.charCodeAt(index) - FIRST_CHARACTER_CODE;
    components.push(
      Math.floor(pair / COMPONENT_LEVEL_COUNT) - MAX_COMPONENT,
      (pair % COMPONENT_LEVEL_COUNT) - MAX_COMPONENT,
    );
  }
  return components;
}
