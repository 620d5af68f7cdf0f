import Layers from 'lucide-react-native/icons/layers';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { IconBadge } from '../../components/common/IconBadge';
import { NOTEBOOK_ICONS } from '../../components/notebook/notebookIcons';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { MAX_BANNER_FONT_SCALE } from '../../theme/typography';

const ICON_BY_STATUS = { organizing: Sparkles, merged: Layers };

/** The banner's badge and text, followed by `children`. `description` comes from `describeFiling`. */
export function BannerSummary({ filing, description, children }) {
  const styles = useStyles(buildStyles);
  const isLargeText = useIsLargeText();
  const { notebook } = filing.note;
  const { title, quote, details } = description;
  return (
    <View style={styles.summary}>
      {!isLargeText && (
        <IconBadge
          icon={ICON_BY_STATUS[filing.status] ?? NOTEBOOK_ICONS[notebook.icon]}
          hue={notebook.hue}
          style={styles.badge}
        />
      )}
      <View accessible style={styles.text}>
        <BannerText variant="cardTitle" numberOfLines={2}>
          {title}
        </BannerText>
        {quote && <BannerText numberOfLines={1}>{quote}</BannerText>}
        {details.map(detail => (
          <BannerText key={detail}>{detail}</BannerText>
        ))}
      </View>
      {children}
    </View>
  );
}

function BannerText(textProps) {
  return (
    <AppText
      variant="footnote"
      color="onBanner"
      maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
      {...textProps}
    />
  );
}

const buildStyles = ({ isDark, colors }) => ({
  // On a row shared with the actions, the summary takes the spare width.
  summary: {
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  // The dark tints are too close to the banner's own color.
  badge: isDark ? { backgroundColor: colors.bannerButton } : {},
  text: { flexShrink: 1 },
});
