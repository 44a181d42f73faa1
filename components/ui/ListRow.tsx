import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RowContent, rowStyles, type RowContentProps } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/constants/theme';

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

export function ListRow({
  value,
  trailing,
  action,
  onPress,
  disabled,
  'aria-label': ariaLabel,
  ...contentProps
}: ListRowProps) {
  const hasChevron = onPress !== undefined && trailing === undefined && !action;
  const content = (
    <>
      <RowContent {...contentProps} />
      {value ? (
        <Text variant="small" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {hasChevron ? <Icon name="chevron-forward" size={18} color="inputBorder" /> : trailing}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable
          aria-label={ariaLabel}
          disabled={disabled}
          onPress={onPress}
          style={[rowStyles.row, styles.main]}
        >
          {content}
        </Touchable>
      ) : (
        <View style={[rowStyles.row, styles.main]}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  value: { maxWidth: '45%' },
  action: { paddingRight: sizes.cardPadding },
});
