import { DefectLoader } from '@/components/defects/DefectLoader';
import { DefectPhotoViewer } from '@/components/defects/DefectPhotoViewer';
import type { ScreenProps } from '@/types/navigation';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  const { defectId, photoId } = route.params;
  return (
    <DefectLoader defectId={defectId}>
      {(defect) => <DefectPhotoViewer defect={defect} initialPhotoId={photoId} />}
    </DefectLoader>
  );
}
