import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { getHost } from '../../api/endpointUrl';
import { AppText } from '../../components/common/AppText';
import { LinkButton } from '../../components/common/LinkButton';
import { TextField } from '../../components/common/TextField';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';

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
  const removal = useAction(
    async () => {
      await server.deleteKey();
      onKeyRemoved();
      await refetch();
    },
    { failureMessage: 'The key couldn’t be removed. Try again.' },
  );
  const hasSavedKey = Boolean(keyUrl) && keyUrl === url;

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
          <LinkButton label="Remove key" color="danger" onPress={removal.run} />
        )}
      </View>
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
