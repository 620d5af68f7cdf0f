import { ORGANIZER_FAILURE_MESSAGES } from '../constants/organizerFailures';
import { UserFacingError } from '../utils/errors';

/** An expected failure of an organizer call. */
export class OrganizerError extends UserFacingError {
  /** @param {string} code A key of `ORGANIZER_FAILURE_MESSAGES`. */
  constructor(code, cause) {
    super(ORGANIZER_FAILURE_MESSAGES[code], { code, cause });
    this.name = 'OrganizerError';
  }
}
