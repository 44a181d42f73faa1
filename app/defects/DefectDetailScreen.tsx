import { DefectLoader } from '@/components/defects/DefectLoader';
import { DefectRecord } from '@/components/defects/DefectRecord';
import type { ScreenProps } from '@/types/navigation';

export function DefectDetailScreen({ route }: ScreenProps<'DefectDetail'>) {
  return (
    <DefectLoader defectId={route.params.defectId}>
      {(defect) => <DefectRecord defect={defect} />}
    </DefectLoader>
  );
}
