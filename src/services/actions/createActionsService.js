import { millisecondsInHour } from 'date-fns/constants';
import { UserFacingError } from '../../utils/errors';
import { createActionUrl } from './createActionUrl';
import { formatNoteText } from './formatNoteText';

const EVENT_DURATION_MS = millisecondsInHour;

const NO_APP_MESSAGES = {
  call: 'No app on this phone can make calls.',
  text: 'No app on this phone can send texts.',
  navigate: 'No maps app is installed on this phone.',
  openLink: 'No app on this phone can open that link.',
};

const CALENDAR_FAILURES = {
  no_calendar_app: {
    code: 'noApp',
    message: 'No calendar app is installed on this phone.',
  },
  permission_denied: {
    code: 'permissionDenied',
    message: 'Allow calendar access to add this event.',
  },
};

/** Hands a note, or something in it, to another app. */
export function createActionsService({
  linking,
  calendar,
  clipboard,
  share,
  region,
  clock,
}) {
  const formatText = note =>
    formatNoteText(note, {
      formatter: region.getFormatter(),
      now: clock.now(),
    });

  /** Opens the dialer, messages, maps or the browser. `action` is as in `createActionUrl`. */
  async function openEntity(action) {
    const url = createActionUrl(action);
    try {
      await linking.openUrl(url);
    } catch (cause) {
      throw new UserFacingError(NO_APP_MESSAGES[action.type], {
        code: 'noApp',
        cause,
      });
    }
  }

  async function addToCalendar({ title, startAt }) {
    try {
      await calendar.presentEvent({
        title,
        startAt,
        endAt: startAt + EVENT_DURATION_MS,
      });
    } catch (cause) {
      const failure = CALENDAR_FAILURES[cause.code];
      throw failure
        ? new UserFacingError(failure.message, { code: failure.code, cause })
        : cause;
    }
  }

  return {
    openEntity,
    addToCalendar,
    copyNote: note => clipboard.copyText(formatText(note)),
    shareNote: note => share.shareText(formatText(note)),
  };
}
