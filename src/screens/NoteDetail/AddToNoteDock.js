import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CaptureBar } from '../../components/capture/CaptureBar';
import { QuickTypeSheet } from '../../components/capture/QuickTypeSheet';
import { BottomFade } from '../../components/common/BottomFade';
import { showToast } from '../../components/common/Toast';
import { MAX_UTTERANCES_PER_NOTE } from '../../constants/limits';

/** Adds a spoken or typed sentence to `note`. It floats, and reports its height so that content can scroll clear of it. */
export function AddToNoteDock({ note, onHeightChange }) {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const [isTyping, setIsTyping] = useState(false);
  const isFull = note.utterances.length >= MAX_UTTERANCES_PER_NOTE;

  function confirmCapture({ noteId }) {
    if (isFull && noteId !== note.id) {
      showToast('This note is full, so that went into a new one.', {
        icon: Layers,
        action: {
          label: 'Open',
          onPress: () => navigation.push('NoteDetail', { noteId }),
        },
      });
    } else {
      showToast('Added to this note', { icon: Check });
    }
  }

  return (
    <View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.dock, { paddingBottom: bottom + 8 }]}
    >
      <BottomFade />
      <CaptureBar
        noteId={note.id}
        onCaptured={confirmCapture}
        onOpenKeyboard={() => setIsTyping(true)}
      />
      {isTyping && (
        <QuickTypeSheet
          noteId={note.id}
          onCaptured={confirmCapture}
          onClose={() => setIsTyping(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: 12,
    pointerEvents: 'box-none',
  },
});
