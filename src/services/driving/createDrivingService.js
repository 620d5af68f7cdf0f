import { createStore } from 'zustand/vanilla';
import { SPEECH_OUTCOME_MESSAGES } from '../speech/speechOutcomes';
import { createAnnouncer } from './createAnnouncer';
import { formatSpokenFiling } from './formatSpokenFiling';

/** Capture without looking: every result and problem is spoken. */
export function createDrivingService(dependencies) {
  const { speech, capture, organizing, region, clock, haptics } = dependencies;
  const store = createStore(() => ({
    /** Where the last note of this drive went. */
    lastNotebook: null,
    /** How many saved notes are waiting for the organizer. */
    filingCount: 0,
    /** What went wrong with the last attempt, in the user's words. */
    message: null,
    canSpeak: true,
  }));
  const announcer = createAnnouncer(dependencies, canSpeak =>
    store.setState({ canSpeak }),
  );

  function changeFilingCount(change) {
    store.setState(({ filingCount }) => ({
      filingCount: filingCount + change,
    }));
  }

  function announceUnavailableReason() {
    const reason = speech.getUnavailableReason();
    if (reason) {
      announcer.announce(SPEECH_OUTCOME_MESSAGES[reason]);
    }
  }

  /** Speaks the result of the first attempt to organize. A later retry is silent. */
  async function announceFiling(utteranceId) {
    await organizing.processQueue();
    const filing = await capture.getFiling(utteranceId);
    if (filing) {
      store.setState({ lastNotebook: filing.note.notebook });
      announcer.announce(
        formatSpokenFiling(filing, {
          formatter: region.getFormatter(),
          now: clock.now(),
        }),
      );
    }
    // The next recording may have started, and would hear the vibration.
    if (speech.isIdle()) {
      haptics.trigger('success');
    }
  }

  /** Call it on touch-down. A hold ends on release, and a tap on silence. */
  async function dictateNote() {
    if (speech.getUnavailableReason()) {
      announceUnavailableReason();
      return;
    }
    store.setState({ message: null });
    const { outcome, saved } = await speech.dictateNote({
      locksOnTap: true,
      isHandsFree: true,
    });
    const message = SPEECH_OUTCOME_MESSAGES[outcome];
    // A refusal in the permission dialog is announced as a change of availability.
    if (message && outcome !== 'microphoneDenied') {
      store.setState({ message });
      announcer.announce(message);
    }
    if (saved) {
      changeFilingCount(1);
      await announceFiling(saved.utteranceId).finally(() =>
        changeFilingCount(-1),
      );
    }
  }

  /** Keeps the screen on and starts speaking results. Returns the function that leaves the mode. */
  function enterMode() {
    store.setState({ lastNotebook: null, message: null });
    const releaseWakeLock = speech.wakeLock.acquire();
    const stopAnnouncer = announcer.start();
    announceUnavailableReason();
    const unsubscribe = speech.onAvailabilityChange(announceUnavailableReason);
    return () => {
      unsubscribe();
      stopAnnouncer();
      releaseWakeLock();
    };
  }

  return { store, dictateNote, enterMode };
}
