import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { SectionLabel } from '../../components/common/SectionLabel';
import { SCREEN_MARGIN } from '../../theme/layout';
import { CorrectionSheet } from './CorrectionSheet';
import { TimelineEntry } from './TimelineEntry';
import { UtteranceActions } from './UtteranceActions';
import { UtteranceWarnings } from './UtteranceWarnings';

/** Every original sentence of a note, oldest first. */
export function Timeline({ utterances, entities, warnsOfPastTimes }) {
  const [editedUtterance, setEditedUtterance] = useState(null);
  const isMerged = utterances.length > 1;

  function renderEntry(utterance, index) {
    const ownEntities = entities.filter(
      entity => entity.utteranceId === utterance.id,
    );
    const pastTime = ownEntities.find(entity => entity.isPast);
    return (
      <TimelineEntry
        key={utterance.id}
        utterance={utterance}
        entities={ownEntities}
        isLast={index === utterances.length - 1}
        actions={
          <UtteranceActions
            utterance={utterance}
            ordinal={index + 1}
            canSplit={isMerged}
            onEdit={() => setEditedUtterance(utterance)}
          />
        }
      >
        <UtteranceWarnings
          pastTime={warnsOfPastTimes ? pastTime?.raw : undefined}
          outOfRangeAmount={utterance.outOfRangeAmount}
        />
      </TimelineEntry>
    );
  }

  return (
    <>
      <SectionLabel
        label="What you said"
        detail={isMerged ? `${utterances.length} merged` : undefined}
      />
      <Card style={styles.card}>{utterances.map(renderEntry)}</Card>
      {editedUtterance && (
        <CorrectionSheet
          utterance={editedUtterance}
          onClose={() => setEditedUtterance(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 16,
    paddingTop: 4,
    paddingBottom: 12,
  },
});
