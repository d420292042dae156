import type { Translate } from '@/i18n/translate';
import { type Intake, photosLeftIn } from './upload-item';

/** There is no count when the app was closed before the picker had answered. */
export function describeCut(intakes: Intake[], t: Translate): string {
  const count = photosLeftIn(intakes);
  return count ? t('upload.cut.photos', { count }) : t('upload.cut.uncounted');
}
