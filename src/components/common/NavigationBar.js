import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The bar of a stack screen: Back, then a centered `title` or `children`, then `actions`. */
export function NavigationBar({ title, actions, children }) {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        iconSize={26}
        accessibilityLabel="Back"
        onPress={() => navigation.goBack()}
      />
      <View style={styles.content}>
        {title ? (
          <AppText
            variant="headline"
            align="center"
            role="heading"
            numberOfLines={1}
          >
            {title}
          </AppText>
        ) : (
          children
        )}
      </View>
      <View style={[styles.actions, title && styles.actionsBesideTitle]}>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 52,
    paddingHorizontal: 8,
  },
  content: { flex: 1 },
  actions: { flexDirection: 'row' },
  // As wide as Back, so that the title is centered.
  actionsBesideTitle: { minWidth: MIN_TOUCH_SIZE },
});
