import { AppText } from './AppText';
import { BADGE_ROW_TEXT_INSET, BadgeRow } from './BadgeRow';
import { Card } from './Card';

/**
 * A card of read-only rows that explain something.
 *
 * @param {{rows: {icon: object, hue?: string, title: string, detail: string}[]}} props
 */
export function InfoCard({ rows, style, rowStyle }) {
  return (
    <Card dividerInset={BADGE_ROW_TEXT_INSET} style={style}>
      {rows.map(({ icon, hue, title, detail }) => (
        <BadgeRow key={title} icon={icon} hue={hue} style={rowStyle}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {detail}
          </AppText>
        </BadgeRow>
      ))}
    </Card>
  );
}
