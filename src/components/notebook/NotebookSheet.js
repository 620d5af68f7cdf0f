import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_NOTEBOOK_NAME_LENGTH } from '../../constants/limits';
import {
  CUSTOM_NOTEBOOK_HUES,
  CUSTOM_NOTEBOOK_ICONS,
} from '../../constants/notebooks';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { Button } from '../common/Button';
import { FormSheet } from '../common/FormSheet';
import { SectionLabel } from '../common/SectionLabel';
import { TextField } from '../common/TextField';
import { HuePicker } from './HuePicker';
import { IconPicker } from './IconPicker';
import { NotebookBadge } from './NotebookBadge';

const DEFAULT_VALUES = {
  name: '',
  hue: CUSTOM_NOTEBOOK_HUES[0],
  icon: CUSTOM_NOTEBOOK_ICONS[0],
};

/** Edits `notebook`, or creates one and passes it to `onCreated`. */
export function NotebookSheet({ notebook, onCreated, onClose }) {
  const { notebooks } = useServices();
  const initialValues = notebook ?? DEFAULT_VALUES;
  const [name, setName] = useState(initialValues.name);
  const [hue, setHue] = useState(initialValues.hue);
  const [icon, setIcon] = useState(initialValues.icon);
  const scrollRef = useRef(null);

  const saving = useAction(
    async () => {
      if (notebook) {
        await notebooks.updateNotebook(notebook.id, { name, hue, icon });
      } else {
        const newNotebook = await notebooks.createNotebook({ name, hue, icon });
        onCreated?.(newNotebook);
      }
      onClose();
    },
    { isInline: true },
  );

  // With the keyboard open, reaching the icons scrolls the name and its error out of view.
  useEffect(() => {
    if (saving.errorMessage) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [saving.errorMessage]);

  function changeName(text) {
    setName(text);
    saving.clearError();
  }

  return (
    <FormSheet
      title={notebook ? 'Edit' : 'New'}
      accent="notebook"
      scrollRef={scrollRef}
      hasChanges={name !== initialValues.name}
      onClose={onClose}
      footer={
        <Button
          label={notebook ? 'Save notebook' : 'Create notebook'}
          isBusy={saving.isRunning}
          onPress={saving.run}
        />
      }
    >
      <TextField
        label="Name"
        value={name}
        onChangeText={changeName}
        characterLimit={MAX_NOTEBOOK_NAME_LENGTH}
        errorMessage={saving.errorMessage}
        leading={<NotebookBadge notebook={{ hue, icon }} size={52} />}
        autoFocus={!notebook}
        returnKeyType="done"
      />
      <View>
        <SectionLabel label="Color" style={styles.label} />
        <HuePicker value={hue} onChange={setHue} />
      </View>
      <View>
        <SectionLabel label="Icon" style={styles.label} />
        <IconPicker value={icon} hue={hue} onChange={setIcon} />
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 4, paddingTop: 4 },
});
