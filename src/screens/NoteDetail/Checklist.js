import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { LinkButton } from '../../components/common/LinkButton';
import { SectionLabel } from '../../components/common/SectionLabel';
import { SCREEN_MARGIN } from '../../theme/layout';
import { sortCheckedLast } from '../../utils/sortCheckedLast';
import { AddItemRow } from './AddItemRow';
import { ChecklistRow } from './ChecklistRow';

/** A note's list. The remove buttons appear only after Edit, so that a stray tap while ticking removes nothing. */
export function Checklist({ noteId, items }) {
  const [isEditing, setIsEditing] = useState(false);
  const hasItems = items.length > 0;
  const checkedCount = items.filter(item => item.isChecked).length;

  return (
    <>
      <SectionLabel
        label="List"
        detail={
          hasItems ? `${checkedCount} of ${items.length} done` : undefined
        }
      />
      <Card dividerInset={48} style={styles.card}>
        {sortCheckedLast(items).map(item => (
          <ChecklistRow key={item.id} item={item} isRemovable={isEditing} />
        ))}
        <AddItemRow noteId={noteId} autoFocus={!hasItems}>
          {hasItems && (
            <LinkButton
              label={isEditing ? 'Finish' : 'Edit'}
              accessibilityLabel={
                isEditing ? 'Finish editing list' : 'Edit list'
              }
              color={isEditing ? 'primary' : 'textSecondary'}
              onPress={() => setIsEditing(!isEditing)}
              style={styles.editButton}
            />
          )}
        </AddItemRow>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN },
  editButton: { paddingHorizontal: 16 },
});
