import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { VoiceQueryButton } from '../../components/capture/VoiceQueryButton';
import { AppText } from '../../components/common/AppText';
import { BottomFade } from '../../components/common/BottomFade';
import { LinkButton } from '../../components/common/LinkButton';
import { NavigationBar } from '../../components/common/NavigationBar';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { NotebookChip } from '../../components/notebook/NotebookChip';
import { useNotebookQuery } from '../../components/notebook/useNotebookQueries';
import { useVoiceUnavailableReason } from '../../hooks/useSpeechState';
import { HEADING_MARGIN } from '../../theme/layout';
import { SearchResults } from './SearchResults';

/** The route parameter `notebookId` limits the search to that notebook. */
export function SearchScreen({ navigation, route }) {
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const [dockHeight, setDockHeight] = useState(0);
  const { data: notebook } = useNotebookQuery(route.params?.notebookId);
  const isVoiceAvailable = useVoiceUnavailableReason() === null;
  const searchAllNotes = () => navigation.setParams({ notebookId: undefined });

  return (
    <Screen>
      <NavigationBar>
        <SearchField
          label="Search notes"
          value={text}
          onChangeText={setText}
          // The keyboard would cover the voice button.
          autoFocus={!isVoiceAvailable}
          style={styles.field}
        />
      </NavigationBar>
      {notebook && (
        <View style={styles.scope}>
          <AppText variant="footnote" weight="medium" color="textSecondary">
            In
          </AppText>
          <NotebookChip notebook={notebook} />
          <LinkButton
            label="Search all"
            onPress={searchAllNotes}
            style={styles.scopeButton}
          />
        </View>
      )}
      <SearchResults
        query={text.trim()}
        notebook={notebook}
        bottomInset={dockHeight}
        onSearchAll={searchAllNotes}
      />
      <View
        onLayout={event => setDockHeight(event.nativeEvent.layout.height)}
        style={[styles.dock, { paddingBottom: insets.bottom }]}
      >
        <BottomFade />
        <VoiceQueryButton onText={setText} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: 8, marginBottom: 4, marginRight: 4 },
  scope: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: HEADING_MARGIN,
  },
  scopeButton: { marginLeft: 'auto' },
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
