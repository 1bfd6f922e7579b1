import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { Icon, type IconName } from '../Icon';
import { IconCircle } from '../IconCircle';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { rowStyles } from './rowStyles';

/** `children` render under the subtitle, such as a progress bar. */
export interface ListRowProps extends PropsWithChildren {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Lines before the subtitle is truncated; 0 for no limit. */
  subtitleLineCount?: number;
  icon?: IconName;
  glyph?: string;
  iconColor?: ColorName;
  /** Replaces the icon circle. */
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorName;
  secondaryValue?: string;
  /** Non-interactive content under `value`, such as a badge. */
  trailing?: ReactNode;
  /** Controls beside the row, outside its press target, such as a checkbox. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  hasChevron?: boolean;
  /** When defined, the row is a radio button that shows a check mark while true. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
}

/** The values move to a second line when they would leave the title less width than this. */
const MIN_TEXT_WIDTH = 84;

export function ListRow(props: ListRowProps): ReactElement {
  const { leadingControl, trailingControl, isSelected, isDisabled, onPress, onLongPress } = props;
  const style = [
    rowStyles.row,
    styles.content,
    !!leadingControl && styles.afterControl,
    !!trailingControl && styles.beforeControl,
    isDisabled && rowStyles.disabled,
  ];

  return (
    <View testID={props.testID} style={styles.container}>
      {leadingControl && <View style={styles.leadingControl}>{leadingControl}</View>}
      {onPress ? (
        <Touchable
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          aria-label={props.accessibilityLabel}
          disabled={isDisabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={style}
        >
          <ListRowContent {...props} />
        </Touchable>
      ) : (
        <View style={style}>
          <ListRowContent {...props} />
        </View>
      )}
      {trailingControl && <View style={styles.trailingControl}>{trailingControl}</View>}
    </View>
  );
}

function ListRowContent(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, glyph, value, secondaryValue, trailing } = props;
  const { fontScale } = useWindowDimensions();

  return (
    <>
      {props.leading ??
        (!!(icon ?? glyph) && <IconCircle icon={icon} glyph={glyph} color={props.iconColor} />)}
      <View style={styles.columns}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="label" color={props.titleColor} numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text
              variant="secondary"
              color={props.subtitleColor}
              numberOfLines={props.subtitleLineCount ?? 2}
            >
              {subtitle}
            </Text>
          )}
          {props.children}
        </View>
        {!!(value ?? trailing) && (
          <View style={styles.values}>
            {!!value && (
              <Text variant="label" color={props.valueColor} align="right" isTabular>
                {value}
              </Text>
            )}
            {!!secondaryValue && (
              <Text variant="caption" weight={400} align="right" isTabular>
                {secondaryValue}
              </Text>
            )}
            {trailing}
          </View>
        )}
      </View>
      {props.isSelected && <Icon name="checkmark-circle" size={24} />}
      {props.hasChevron && <Icon name="chevron-forward" color="textSecondary" size={17} />}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  afterControl: { paddingLeft: 0 },
  beforeControl: { paddingRight: 0 },
  leadingControl: { paddingHorizontal: SPACING.xs },
  trailingControl: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: 6,
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 1 },
  values: { alignItems: 'flex-end', gap: 2, maxWidth: '100%' },
});
