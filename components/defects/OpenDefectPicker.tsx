import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { Defect } from '@/types/records';

import { DefectPill } from './DefectPill';
import { DefectThumbnail } from './DefectThumbnail';

type OpenDefectPickerProps = { defects: Defect[]; onSelect: (defectId: string) => void };

/** Lets a "no" point at a defect that is already on record, so that it is not reported again each morning. */
export function OpenDefectPicker({ defects, onSelect }: OpenDefectPickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectDefect(defectId: string): void {
    setIsOpen(false);
    onSelect(defectId);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="link"
          title={t('defects.editor.alreadyReported')}
          subtitle={t('defects.editor.linkOpen', { count: defects.length })}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <BottomSheet
        isVisible={isOpen}
        isPadded={false}
        title={t('defects.editor.whichDefect')}
        onClose={() => setIsOpen(false)}
      >
        {defects.map((defect) => (
          <ListRow
            key={defect.id}
            leading={<DefectThumbnail defect={defect} size={52} />}
            title={defect.description}
            onPress={() => selectDefect(defect.id)}
          >
            <DefectPill defect={defect} />
          </ListRow>
        ))}
      </BottomSheet>
    </>
  );
}
