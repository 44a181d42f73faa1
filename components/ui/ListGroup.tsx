import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

type ListGroupItemProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One slice of a grouped card, for the `renderItem` of a FlatList or SectionList. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps) {
  const styles = useStyles();
  return <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>{children}</View>;
}

/** A card with a divider between its direct children. */
export function ListGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.border, backgroundColor: colors.surface },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
