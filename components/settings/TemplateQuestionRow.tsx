import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/utils/haptics';

type TemplateQuestionRowProps = {
  text: string;
  index: number;
  questionCount: number;
  isEditable: boolean;
  onEdit: () => void;
  onMove: (toIndex: number) => void;
};

export function TemplateQuestionRow({
  text,
  index,
  questionCount,
  isEditable,
  onEdit,
  onMove,
}: TemplateQuestionRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const number = index + 1;

  function handleMove(toIndex: number): void {
    playSelectionHaptic();
    onMove(toIndex);
  }

  const numberDisc = (
    <View style={styles.number}>
      <Text variant="label" color="accent" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
  if (!isEditable) return <ListRow leading={numberDisc} title={text} />;
  return (
    <View style={styles.row}>
      <View style={styles.question}>
        <ListRow
          leading={numberDisc}
          title={text}
          aria-label={t('settings.template.editQuestion', { number, text })}
          trailing={null}
          onPress={onEdit}
        />
      </View>
      <View style={styles.arrows}>
        <IconButton
          icon="chevron-up"
          label={t('settings.template.moveUp', { number })}
          disabled={index === 0}
          onPress={() => handleMove(index - 1)}
        />
        <IconButton
          icon="chevron-down"
          label={t('settings.template.moveDown', { number })}
          disabled={number === questionCount}
          onPress={() => handleMove(index + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: { flexDirection: 'row' },
  question: { flex: 1, justifyContent: 'center' },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: radius.round,
    backgroundColor: tones.accent.tint,
  },
  arrows: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));
