import type { Photo } from '@event-photo-sales/contract';

interface PhotoActionsProps {
  photo: Photo;
  onDeleted: () => void;
}

/** The viewer's buttons, on a dark ground: correct the bibs, delete. */
export function PhotoActions(_props: PhotoActionsProps) {
  return null;
}
