import connect from 'connect';
import { createModelHandler } from './createModelHandler';
import { createOrganizerHandler } from './createOrganizerHandler';

/** Routes to the stand-ins for the voice model's host and the language model server. */
export function createStandInApp() {
  return connect()
    .use('/voice-model', createModelHandler())
    .use('/v1', createOrganizerHandler());
}
