import { showToast } from '../../components/common/Toast';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';

/** `useAction` for an action that needs a permission. A denial's toast links to the system settings. */
export function useDeviceAction(action, options) {
  const { linking } = useServices();
  const openSettings = useAction(() => linking.openAppSettings(), {
    failureMessage: 'Your phone’s settings couldn’t be opened.',
  });

  function handleFailure(error) {
    if (error.code !== 'permissionDenied') {
      throw error;
    }
    showToast(error.message, {
      isError: true,
      action: { label: 'Open Settings', onPress: openSettings.run },
    });
  }

  return useAction(
    (...parameters) => action(...parameters).catch(handleFailure),
    options,
  );
}
