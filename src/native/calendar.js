import { NativeModules } from 'react-native';

export const calendar = {
  /**
   * Opens the system's add-event sheet, and resolves once it is shown. Rejects with
   * the code `no_calendar_app` or, on iOS 15 and 16, `permission_denied`.
   *
   * @param {{title: string, startAt: number, endAt: number}} event Times are epoch milliseconds.
   */
  presentEvent: ({ title, startAt, endAt }) =>
    NativeModules.CalendarEventEditor.presentEvent(title, startAt, endAt),
};
