export function createFakeCalendar({ deviceLog }) {
  let failureCode = null;

  return {
    async presentEvent(event) {
      if (failureCode) {
        const error = new Error(`presentEvent failed with code ${failureCode}`);
        throw Object.assign(error, { code: failureCode });
      }
      deviceLog.record('presentEvent', event);
    },

    /** @param {?('no_calendar_app'|'permission_denied')} code */
    setFailureCode(code) {
      failureCode = code;
    },
  };
}
