import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';

const LINK_PATTERN = /^saykeep:\/\/(\w+)\/?(?:[?#].*)?$/i;

const createHomeRoute = params => ({
  name: 'Tabs',
  params: { screen: 'Home', params },
});

/** Any app or web page can send these links, so each only opens a screen. */
const ROUTES_BY_HOST = new Map([
  ['record', createHomeRoute({ isTapToTalk: true })],
  ['type', createHomeRoute({ isTyping: true })],
  ['driving', { name: 'Driving' }],
]);

/** Opens the screen that a launcher shortcut asks for. During first run, links are ignored. */
export function useShortcutLinks() {
  const navigation = useNavigation();
  const { linking, settings, errors } = useServices();

  useEffect(() => {
    function openLink(url) {
      const route = ROUTES_BY_HOST.get(
        url?.match(LINK_PATTERN)?.[1].toLowerCase(),
      );
      if (route && settings.get().hasCompletedFirstRun) {
        // A navigator acts on a params object only once, so each link gets a copy.
        navigation.navigate(route.name, { ...route.params }, { pop: true });
      }
    }

    errors.runInBackground(
      async () => openLink(await linking.getInitialUrl()),
      'That shortcut couldn’t be opened.',
    );
    return linking.onUrl(openLink);
  }, [navigation, linking, settings, errors]);
}
