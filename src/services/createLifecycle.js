/** Loading the classifier blocks the JavaScript thread, so it waits until the first notes are drawn. */
const CLASSIFIER_LOAD_DELAY_MS = 1000;

/** Startup in two steps, so that the first screen waits only for storage. */
export function createLifecycle(services) {
  const { settings, database, capture, organizers, errors } = services;
  let opening = null;

  async function loadStorage() {
    try {
      await Promise.all([settings.load(), database.open()]);
    } catch (error) {
      opening = null;
      throw error;
    }
  }

  /** Loads the settings and migrates the database, once. After a failure, the next call tries again. */
  function openStorage() {
    opening ??= loadStorage();
    return opening;
  }

  /** Starts what follows the first screen. Returns the function that stops it. */
  function startBackgroundWork() {
    errors.runInBackground(
      capture.recoverVoiceDrafts,
      'An unfinished recording couldn’t be saved yet.',
    );
    const stopFunctions = [
      services.region,
      services.organizing,
      services.reminders,
      services.voiceModel,
      services.speech,
      services.photos,
      services.backup,
    ].map(service => service.start());
    const timer = setTimeout(
      () =>
        errors.runInBackground(
          organizers.device.loadModel,
          'Filing couldn’t start.',
        ),
      CLASSIFIER_LOAD_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      stopFunctions.forEach(stop => stop());
    };
  }

  return { openStorage, startBackgroundWork };
}
