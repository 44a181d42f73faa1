import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { IconDisc } from '@/components/ui/IconDisc';
import { DEFECT_APPEARANCE } from '@/constants/statusAppearance';
import { listEvidencePhotos } from '@/domain/defectPhotos';
import type { Defect } from '@/types/records';

const MAX_DISC_SIZE = 44;

/** The defect's first photo, or the icon of its colour when it has none. */
export function DefectThumbnail({ defect, size }: { defect: Defect; size: number }) {
  const [photo] = listEvidencePhotos(defect.photos);
  if (photo) return <PhotoThumbnail photo={photo} size={size} />;
  return <IconDisc {...DEFECT_APPEARANCE[defect.color]} size={Math.min(size, MAX_DISC_SIZE)} />;
}
