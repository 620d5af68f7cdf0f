import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import Animated from 'react-native-reanimated';
import { IconButton } from '../../components/common/IconButton';
import { MoveSheet } from '../../components/notebook/MoveSheet';
import { useNow } from '../../context/NowContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';
import { BannerActions } from './BannerActions';
import { BannerCountdown } from './BannerCountdown';
import { BannerSummary } from './BannerSummary';
import { describeFiling } from './describeFiling';
import { useBannerEntrance } from './useBannerEntrance';
import { useFilingFeedback } from './useFilingFeedback';

/** Says where a capture went. It leaves by itself, except while a screen reader is on. */
export function FilingBanner({ filing, onDismiss }) {
  const styles = useStyles(buildStyles);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const entranceStyle = useBannerEntrance();
  const [isMoving, setIsMoving] = useState(false);
  const { status, note } = filing;
  const description = describeFiling(filing, {
    formatter: useFormatter(),
    now: useNow(),
  });
  const isCountingDown =
    status !== 'organizing' && !isMoving && !isScreenReaderEnabled;

  useFilingFeedback(status, description);

  return (
    <Animated.View style={[styles.banner, entranceStyle]}>
      <BannerSummary filing={filing} description={description}>
        {isScreenReaderEnabled && (
          <IconButton
            icon={X}
            color="onBanner"
            accessibilityLabel="Dismiss"
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </BannerSummary>
      <BannerActions
        filing={filing}
        onMove={() => setIsMoving(true)}
        onDismiss={onDismiss}
      />
      {isCountingDown && (
        <BannerCountdown key={description.title} onFinish={onDismiss} />
      )}
      {isMoving && <MoveSheet note={note} onClose={() => setIsMoving(false)} />}
    </Animated.View>
  );
}

const buildStyles = ({ colors, shadows }) => ({
  // The actions wrap to a second row when the text is too long to share one.
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 12,
    marginHorizontal: 12,
    padding: 12,
    paddingBottom: 15,
    borderRadius: radii.card,
    backgroundColor: colors.banner,
    boxShadow: shadows.overlay,
    overflow: 'hidden',
  },
  dismiss: { marginLeft: 'auto' },
});
