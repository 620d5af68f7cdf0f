import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';
import { Divider } from './Divider';

/** The bordered surface of a card, for a card that is itself a button. */
export function buildCardStyle({ colors, shadows }) {
  return {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    boxShadow: shadows.card,
    overflow: 'hidden',
  };
}

/** A bordered card. With `dividerInset`, a divider that far from the left edge separates its children. */
export function Card({ dividerInset, style, children, ...viewProps }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {dividerInset === undefined
        ? children
        : insertDividers(children, dividerInset)}
    </View>
  );
}

function insertDividers(children, inset) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider inset={inset} />}
      {child}
    </Fragment>
  ));
}

const buildStyles = theme => ({ card: buildCardStyle(theme) });
