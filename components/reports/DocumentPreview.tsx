import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { createThemedStyles } from '@/hooks/useTheme';
import type { PrintDocument } from '@/services/report/printDocument';

type DocumentPreviewProps = {
  document: PrintDocument;
  /** Stays above the scrolling document. */
  children: ReactNode;
};

export function DocumentPreview({ document, children }: DocumentPreviewProps) {
  const { t } = useTranslation();
  const { views } = useServices();
  const styles = useStyles();
  return (
    <>
      <View style={styles.toolbar}>{children}</View>
      <views.HtmlPreview html={document.html} accessibilityLabel={t('report.export.previewTitle')} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
