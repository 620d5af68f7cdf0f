import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CaptureBar } from '../../components/capture/CaptureBar';
import { QuickTypeSheet } from '../../components/capture/QuickTypeSheet';
import { BottomFade } from '../../components/common/BottomFade';
import { Screen } from '../../components/common/Screen';
import { useFiling } from '../../hooks/useFiling';
import { FilingBanner } from './FilingBanner';
import { HomeHeader } from './HomeHeader';
import { NoteGrid } from './NoteGrid';

/** The route parameter `isTyping` opens the type sheet, so that other screens and shortcuts can. */
export function HomeScreen({ navigation, route }) {
  const [bannerUtteranceId, setBannerUtteranceId] = useState(null);
  const filing = useFiling(bannerUtteranceId);
  const showBanner = ({ utteranceId }) => setBannerUtteranceId(utteranceId);

  return (
    <Screen>
      <HomeHeader />
      <NoteGrid highlightedNoteId={filing?.note.id} />
      <View style={styles.dock}>
        <BottomFade />
        {filing && (
          <FilingBanner
            key={filing.utterance.id}
            filing={filing}
            onDismiss={() => setBannerUtteranceId(null)}
          />
        )}
        <CaptureBar
          onCaptured={showBanner}
          onOpenKeyboard={() => navigation.setParams({ isTyping: true })}
        />
      </View>
      {route.params?.isTyping && (
        <QuickTypeSheet
          onCaptured={showBanner}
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
