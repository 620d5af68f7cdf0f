import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { NavigationBar } from '../../components/common/NavigationBar';
import { Screen } from '../../components/common/Screen';
import { SectionLabel } from '../../components/common/SectionLabel';
import { useServices } from '../../context/ServicesContext';
import { SCREEN_MARGIN } from '../../theme/layout';
import { DataSection } from './data/DataSection';
import { OrganizingCard } from './OrganizingCard';
import { PreferencesCard } from './PreferencesCard';
import { PrivacyCard } from './PrivacyCard';
import { VoiceModelCard } from './VoiceModelCard';

export function SettingsScreen() {
  const { config } = useServices();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <NavigationBar title="Settings" />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottom + SCREEN_MARGIN },
        ]}
      >
        <OrganizingCard style={styles.card} />
        <SectionLabel label="Preferences" />
        <PreferencesCard style={styles.card} />
        <VoiceModelCard style={[styles.card, styles.voiceModel]} />
        <SectionLabel label="Your data" />
        <DataSection style={styles.card} />
        <SectionLabel label="Privacy" />
        <PrivacyCard style={styles.card} />
        <AppText
          variant="footnote"
          color="textSecondary"
          align="center"
          style={styles.version}
        >
          {`Saykeep ${config.version}`}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4 },
  card: { marginHorizontal: SCREEN_MARGIN },
  voiceModel: { marginTop: 12 },
  version: { marginTop: 20 },
});
