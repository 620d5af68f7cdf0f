import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Server from 'lucide-react-native/icons/server';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getHost } from '../../api/endpointUrl';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { IconBadge } from '../../components/common/IconBadge';
import { TouchableRow } from '../../components/common/TouchableRow';
import { ORGANIZER_FAILURE_MESSAGES } from '../../constants/organizerFailures';
import { useServices } from '../../context/ServicesContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSettings } from '../../hooks/useSettings';
import { selectServer } from '../../services/server/selectServer';

function describeServer(server, failureCode) {
  if (!server) {
    return {
      title: 'No server set',
      detail: 'Notes wait in Inbox until you add one.',
      hasProblem: true,
    };
  }
  return {
    title: getHost(server.url),
    detail: failureCode
      ? ORGANIZER_FAILURE_MESSAGES[failureCode]
      : server.model,
    hasProblem: failureCode !== null,
  };
}

/** The server in use, or what is wrong with it. Opens its settings. */
export function OrganizingServerRow() {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { server, config } = useServices();
  const { failureCode } = useStore(server.store);
  const { title, detail, hasProblem } = describeServer(
    selectServer(useSettings(), config),
    failureCode,
  );
  return (
    <TouchableRow
      accessibilityLabel={`Server settings, ${title}, ${detail}`}
      onPress={() => navigation.navigate('ServerSettings')}
      style={styles.row}
    >
      {!isLargeText && (
        <IconBadge
          icon={hasProblem ? TriangleAlert : Server}
          hue={hasProblem ? 'warning' : 'slate'}
        />
      )}
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        <AppText
          variant="footnote"
          color={hasProblem ? 'warning' : 'textSecondary'}
        >
          {detail}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" size={18} />
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 14, paddingRight: 12, paddingVertical: 12 },
  text: { flex: 1 },
});
