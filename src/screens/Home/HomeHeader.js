import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useNow } from '../../context/NowContext';
import { useFormatter } from '../../hooks/useFormatter';

function getPartOfDay(now) {
  const hour = new Date(now).getHours();
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHeader({ hasDivider }) {
  const navigation = useNavigation();
  const now = useNow();
  const { formatLongWeekdayDate } = useFormatter();
  return (
    <ScreenHeader
      overline={formatLongWeekdayDate(now)}
      title="Good"
      accent={getPartOfDay(now)}
      hasDivider={hasDivider}
      style={styles.header}
    >
      <IconButton
        icon={Search}
        accessibilityLabel="Search"
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon={CarFront}
        accessibilityLabel="Driving mode"
        onPress={() => navigation.navigate('Driving')}
      />
      <IconButton
        icon={Settings}
        accessibilityLabel="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({ header: { paddingRight: 8 } });
