import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { OverlayLayer } from './OverlayLayer';

const SetLayersContext = createContext(null);

/**
 * Draws every `Overlay` above the app. Native modals are not used: presenting one
 * cancels the touch that holds the record button, hides toasts, and on iOS blocks
 * the system pickers while it closes.
 */
export function OverlayHost({ children }) {
  const [layers, setLayers] = useState([]);
  const topLayer = layers.filter(layer => layer.isOpen).at(-1);
  const removeLayer = id =>
    setLayers(current => current.filter(layer => layer.id !== id));

  return (
    <SetLayersContext value={setLayers}>
      <View
        style={styles.app}
        collapsable={false}
        aria-hidden={topLayer !== undefined}
      >
        {children}
      </View>
      {layers.map(layer => (
        <OverlayLayer
          key={layer.id}
          isOpen={layer.isOpen}
          isTopmost={layer === topLayer}
          durationMs={layer.durationMs}
          onClosed={() => removeLayer(layer.id)}
        >
          {layer.children}
        </OverlayLayer>
      ))}
    </SetLayersContext>
  );
}

/**
 * Renders `children` in the `OverlayHost` while it is mounted and its screen has
 * focus. They stay for `durationMs` more, to animate out with `useOverlayState`.
 * They get the host's context, so `useRoute` is not available to them.
 */
export function Overlay({ durationMs, children }) {
  const isFocused = useIsFocused();
  return isFocused ? (
    <LayerRegistration durationMs={durationMs}>{children}</LayerRegistration>
  ) : null;
}

function LayerRegistration({ durationMs, children }) {
  const setLayers = useContext(SetLayersContext);
  const id = useId();

  // Otherwise typing would go on into a field that the overlay covers.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useLayoutEffect(() => {
    const openLayer = { id, children, durationMs, isOpen: true };
    setLayers(layers =>
      layers.some(layer => layer.id === id)
        ? layers.map(layer => (layer.id === id ? openLayer : layer))
        : [...layers, openLayer],
    );
  }, [setLayers, id, children, durationMs]);

  useLayoutEffect(() => {
    const closeLayer = layer =>
      layer.id === id ? { ...layer, isOpen: false } : layer;
    return () => setLayers(layers => layers.map(closeLayer));
  }, [setLayers, id]);

  return null;
}

const styles = StyleSheet.create({ app: { flex: 1 } });
