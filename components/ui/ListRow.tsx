import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chevron } from '@/components/ui/Chevron';
import { RowContent, rowStyles, type RowContentProps } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';

type ListRowProps = RowContentProps & {
  /** Secondary text at the end of the row. */
  value?: string;
  /** Replaces the chevron with something that is not a control, such as a pill. `null` shows nothing. */
  trailing?: ReactNode;
  /** A control of its own beside the row, such as a `PillButton`. */
  action?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  'aria-label'?: string;
};

/** Grows with the text size, so that `action` moves to its own line before it squeezes the texts. */
const MIN_MAIN_WIDTH = 170;
/** Above this text size, `value` moves under the texts for the same reason. */
const MAX_INLINE_VALUE_FONT_SCALE = 1.15;
/** Beside a longer title, `action` would leave a column too narrow for a German compound. */
const MAX_TITLE_LENGTH_BESIDE_ACTION = 32;

export function ListRow({
  value,
  trailing,
  action,
  onPress,
  disabled,
  'aria-label': ariaLabel,
  children,
  ...contentProps
}: ListRowProps) {
  const { fontScale } = useWindowDimensions();
  const isActionBelow = !!action && contentProps.title.length > MAX_TITLE_LENGTH_BESIDE_ACTION;
  const mainStyle = [
    rowStyles.row,
    styles.main,
    !!action && styles.mainBesideAction,
    { flexBasis: MIN_MAIN_WIDTH * fontScale },
    isActionBelow && styles.mainAboveAction,
  ];
  const hasChevron = onPress !== undefined && trailing === undefined && !action;
  const isValueInline = fontScale <= MAX_INLINE_VALUE_FONT_SCALE;
  const details =
    value && !isValueInline ? (
      <>
        {children}
        <Text variant="small" color="textSecondary">
          {value}
        </Text>
      </>
    ) : (
      children
    );
  const content = (
    <>
      <RowContent {...contentProps}>{details}</RowContent>
      {value && isValueInline ? (
        <Text variant="small" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {hasChevron ? <Chevron /> : trailing}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable aria-label={ariaLabel} disabled={disabled} onPress={onPress} style={mainStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  main: { flexGrow: 1, flexShrink: 1 },
  mainBesideAction: { paddingRight: spacing.xs },
  mainAboveAction: { flexBasis: '100%', paddingRight: sizes.cardPadding, paddingBottom: 0 },
  value: { maxWidth: '45%' },
  action: { paddingRight: sizes.cardPadding, paddingVertical: spacing.sm },
});
