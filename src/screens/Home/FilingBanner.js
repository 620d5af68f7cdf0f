import Layers from 'lucide-react-native/icons/layers';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppText } from '../../components/common/AppText';
import { IconBadge } from '../../components/common/IconBadge';
import { IconButton } from '../../components/common/IconButton';
import { MoveSheet } from '../../components/notebook/MoveSheet';
import { NOTEBOOK_ICONS } from '../../components/notebook/notebookIcons';
import { useNow } from '../../context/NowContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';
import { BannerActions } from './BannerActions';
import { BannerCountdown } from './BannerCountdown';
import { describeFiling } from './describeFiling';
import { useBannerEntrance } from './useBannerEntrance';
import { useFilingFeedback } from './useFilingFeedback';

const ICON_BY_STATUS = { organizing: Sparkles, merged: Layers };

/** Says where a capture went. It leaves by itself, except while a screen reader is on. */
export function FilingBanner({ filing, onDismiss }) {
  const styles = useStyles(buildStyles);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const entranceStyle = useBannerEntrance();
  const [isMoving, setIsMoving] = useState(false);
  const { status, note } = filing;
  const { title, details } = describeFiling(filing, {
    formatter: useFormatter(),
    now: useNow(),
  });
  const isCountingDown =
    status !== 'organizing' && !isMoving && !isScreenReaderEnabled;

  useFilingFeedback(status, [title, ...details].join('. '));

  return (
    <Animated.View style={[styles.banner, entranceStyle]}>
      <View style={styles.summary}>
        <IconBadge
          icon={ICON_BY_STATUS[status] ?? NOTEBOOK_ICONS[note.notebook.icon]}
          hue={note.notebook.hue}
        />
        <View style={styles.text}>
          <AppText variant="cardTitle" color="onBanner" numberOfLines={2}>
            {title}
          </AppText>
          {details.map(detail => (
            <AppText
              key={detail}
              variant="footnote"
              color="onBanner"
              numberOfLines={3}
            >
              {detail}
            </AppText>
          ))}
        </View>
      </View>
      <BannerActions
        filing={filing}
        onMove={() => setIsMoving(true)}
        onDismiss={onDismiss}
      />
      {isScreenReaderEnabled && (
        <IconButton
          icon={X}
          color="onBanner"
          accessibilityLabel="Dismiss"
          onPress={onDismiss}
        />
      )}
      {isCountingDown && <BannerCountdown key={title} onFinish={onDismiss} />}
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
  summary: {
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: { flexShrink: 1 },
});
