/** Strict mode requires every property, and allows no other. */
export function createObjectSchema(properties) {
  return {
    type: 'object',
    additionalProperties: false,
    required: Object.keys(properties),
    properties,
  };
}

export function createStringSchema(maxLength) {
  return { type: 'string', maxLength };
}
