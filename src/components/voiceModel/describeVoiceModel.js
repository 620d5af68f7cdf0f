/** Decimal, as in both platforms' storage settings. */
const BYTES_PER_MEGABYTE = 1_000_000;

const toMegabytes = byteCount => Math.round(byteCount / BYTES_PER_MEGABYTE);

const PAUSE_MESSAGES = {
  offline: 'You’re offline. It resumes when you reconnect.',
  unreachable: 'Can’t reach the server. It resumes by itself.',
  stalled: 'The connection stalled. It resumes by itself.',
};

function getErrorMessage({ failureCode, isReady }, sizeLabel) {
  const advice = {
    checksum: `The file arrived damaged. Download it again (${sizeLabel})`,
    storageFull: `Your phone is low on storage, and the model takes ${sizeLabel}. Free some space`,
    badResponse: 'The server didn’t send the right file. Try again later',
    unexpected: 'It couldn’t be saved on this phone. Try again',
  }[failureCode];
  return isReady
    ? `${advice}. Your current model still works.`
    : `${advice}, or type for now.`;
}

function getStatusText(state, sizeLabel) {
  switch (state.status) {
    case 'absent':
      return {
        statusLabel: 'Not available',
        title: 'Voice isn’t available',
        message:
          'This version of Saykeep has no voice model. You can still type your notes.',
      };
    case 'downloading':
      return {
        statusLabel: 'Downloading',
        title: 'Downloading voice model',
        message: state.isReady
          ? 'Your current model works in the meantime.'
          : 'It keeps going while you use the app.',
      };
    case 'paused':
      return {
        statusLabel: 'Paused',
        title: 'Voice download paused',
        message: PAUSE_MESSAGES[state.failureCode],
      };
    case 'checking':
    case 'verifying':
      return {
        statusLabel: 'Checking',
        title: 'Checking voice model',
        message: 'This takes a moment.',
      };
    case 'ready':
      return {
        statusLabel: 'Ready',
        title: 'Voice model ready',
        message: 'Speech now works, even offline.',
      };
    case 'error':
      return {
        statusLabel: 'Download failed',
        title: 'The voice model didn’t download',
        message: getErrorMessage(state, sizeLabel),
      };
    default:
      throw new Error(`Unknown voice model status "${state.status}"`);
  }
}

/**
 * A `VoiceModelState` in the user's words.
 *
 * @returns {{statusLabel: string, title: string, message: string, progressLabel: string, fraction: number}}
 */
export function describeVoiceModel(state) {
  const { bytesDone, bytesTotal } = state;
  // The no-break space keeps the unit on the line of its number.
  const sizeLabel = `${toMegabytes(bytesTotal)}\u00A0MB`;
  const isComplete = bytesDone >= bytesTotal;
  return {
    ...getStatusText(state, sizeLabel),
    progressLabel: isComplete
      ? sizeLabel
      : `${toMegabytes(bytesDone)} of ${sizeLabel}`,
    fraction: isComplete ? 1 : bytesDone / bytesTotal,
  };
}
