import Plus from 'lucide-react-native/icons/plus';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

/** With large text it shows only its icon, to leave room for the heading beside it. */
export function NewNotebookButton({ onPress }) {
  const styles = useStyles(buildStyles);
  const isLargeText = useIsLargeText();
  const buttonProps = {
    icon: Plus,
    accessibilityLabel: 'New notebook',
    onPress,
  };
  return isLargeText ? (
    <IconButton color="primary" style={styles.tinted} {...buttonProps} />
  ) : (
    <Button label="New" variant="tinted" size="capsule" {...buttonProps} />
  );
}

const buildStyles = ({ colors }) => ({
  tinted: { backgroundColor: colors.primaryTint },
});
