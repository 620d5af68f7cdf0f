import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CaptureBar } from '../../components/capture/CaptureBar';
import { QuickTypeSheet } from '../../components/capture/QuickTypeSheet';
import { BottomFade } from '../../components/common/BottomFade';
import { Screen } from '../../components/common/Screen';
import { FilingBanner } from './FilingBanner';
import { HomeHeader } from './HomeHeader';
import { NoteGrid } from './NoteGrid';
import { useVisibleFiling } from './useVisibleFiling';

/**
 * Other screens and shortcuts set two route parameters. `isTyping` opens the type
 * sheet. With `isTapToTalk`, one tap starts a locked recording, until a note is saved.
 */
export function HomeScreen({ navigation, route }) {
  const [bannerUtteranceId, setBannerUtteranceId] = useState(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [dockHeight, setDockHeight] = useState(0);
  const filing = useVisibleFiling(bannerUtteranceId);

  function handleCaptured({ utteranceId }) {
    setBannerUtteranceId(utteranceId);
    if (route.params?.isTapToTalk) {
      navigation.setParams({ isTapToTalk: false });
    }
  }

  return (
    <Screen>
      <HomeHeader hasDivider={isScrolled} />
      <NoteGrid
        highlightedNoteId={filing?.note.id}
        bottomInset={dockHeight}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
      />
      <View
        style={styles.dock}
        onLayout={event => setDockHeight(event.nativeEvent.layout.height)}
      >
        <BottomFade />
        {filing && (
          <FilingBanner
            key={filing.utterance.id}
            filing={filing}
            onDismiss={() => setBannerUtteranceId(null)}
          />
        )}
        <CaptureBar
          isTapToTalk={route.params?.isTapToTalk}
          onCaptured={handleCaptured}
          onOpenKeyboard={() => navigation.setParams({ isTyping: true })}
        />
      </View>
      {route.params?.isTyping && (
        <QuickTypeSheet
          onCaptured={handleCaptured}
          onClose={() => navigation.setParams({ isTyping: false })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: 10,
    paddingTop: 12,
    paddingBottom: 8,
    pointerEvents: 'box-none',
  },
});
