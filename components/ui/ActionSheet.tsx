import { BottomSheet } from '@/components/ui/BottomSheet';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

export type SheetAction = {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Runs as the sheet closes. It may open a dialog, another sheet or the camera. */
  onPress: () => void;
};

type ActionSheetProps = {
  isVisible: boolean;
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
};

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  function runAction(action: SheetAction) {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <BottomSheet {...sheetProps} isPadded={false}>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.description}
          icon={action.icon}
          tone={action.isDestructive ? 'red' : 'accent'}
          titleColor={action.isDestructive ? 'red' : 'text'}
          trailing={null}
          onPress={() => runAction(action)}
        />
      ))}
    </BottomSheet>
  );
}
