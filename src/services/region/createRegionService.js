import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createFormatter } from '../../utils/format/createFormatter';

/** Keeps a formatter for the phone's region, clock format and time zone. */
export function createRegionService({ locale, appState }) {
  const createState = region => ({
    region,
    formatter: createFormatter(region),
  });
  const store = createStore(() => createState(locale.getRegion()));

  function refreshRegion() {
    const region = locale.getRegion();
    if (!shallow(region, store.getState().region)) {
      store.setState(createState(region));
    }
  }

  return {
    store,
    getFormatter: () => store.getState().formatter,
    start: () => appState.onForeground(refreshRegion),
  };
}
