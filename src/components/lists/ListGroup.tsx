import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';
import { Text } from '../Text';
import { Divider } from './Divider';

interface ListGroupProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

/** A card of rows with a divider between its direct children. */
export function ListGroup({ title, footnote, children }: ListGroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {title && (
        <Text role="heading" variant="secondaryStrong" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider isInset />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote && (
        <Text variant="secondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: SPACING.sm },
  title: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
  card: {
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  footnote: { paddingHorizontal: SPACING.xs },
}));
