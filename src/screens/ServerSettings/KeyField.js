import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getHost } from '../../api/endpointUrl';
import { AppText } from '../../components/common/AppText';
import { DeleteDialog } from '../../components/common/DeleteDialog';
import { LinkButton } from '../../components/common/LinkButton';
import { TextField } from '../../components/common/TextField';
import { useServices } from '../../context/ServicesContext';

function getHint(keyUrl, url) {
  if (!keyUrl) {
    return 'Stored encrypted. Sent only to this address.';
  }
  return keyUrl === url
    ? 'Leave this empty to keep the saved key.'
    : `Your key for ${getHost(keyUrl)} won’t be sent to this address. Saving removes it.`;
}

/** The optional key for the typed `url`. A saved key is never shown, only replaced or removed. */
export function KeyField({ url, onKeyRemoved, ...fieldProps }) {
  const { server } = useServices();
  const { data: keyUrl, refetch } = useQuery({
    queryKey: ['serverKeyUrl'],
    queryFn: server.getKeyUrl,
  });
  const [isConfirming, setIsConfirming] = useState(false);
  const hasSavedKey = Boolean(keyUrl) && keyUrl === url;

  async function removeKey() {
    await server.deleteKey();
    onKeyRemoved();
    await refetch();
  }

  return (
    <View>
      <TextField
        label="Key"
        placeholder={hasSavedKey ? 'Saved on this phone' : 'Optional'}
        secureTextEntry
        {...fieldProps}
      />
      <View style={styles.footer}>
        <AppText variant="footnote" color="textSecondary" style={styles.hint}>
          {getHint(keyUrl, url)}
        </AppText>
        {hasSavedKey && (
          <LinkButton
            label="Remove key"
            color="danger"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </View>
      {isConfirming && (
        <DeleteDialog
          title="Remove this key?"
          message="If the server needs it, new notes will wait in Inbox until you enter it again."
          confirmLabel="Remove"
          onConfirm={removeKey}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 4,
  },
  hint: { flexShrink: 1, paddingVertical: 8 },
});
