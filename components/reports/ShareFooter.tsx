import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { useShareDocument } from '@/hooks/useShareDocument';
import type { PrintDocument } from '@/services/report/printDocument';
import type { IconName } from '@/types/icon';

type ShareFooterProps = { document: PrintDocument; label: string; icon: IconName };

export function ShareFooter({ document, label, icon }: ShareFooterProps) {
  const { t } = useTranslation();
  const { isPrinting, shareDocument } = useShareDocument();
  return (
    <Footer
      primary={
        <Button
          icon={icon}
          label={isPrinting ? t('report.export.printing') : label}
          isBusy={isPrinting}
          onPress={() => shareDocument(document)}
        />
      }
    />
  );
}
