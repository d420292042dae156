import { useWindowDimensions } from 'react-native';
import { useT } from '@/i18n/locale';
import type { Prepared } from '@/services/upload/upload-item';
import { Sheet } from '@/components/common/sheet';
import { describePrepared } from './describe-item';
import { ShelfImage } from './shelf-image';

interface PreviewSheetProps {
  name: string;
  prepared: Prepared;
  onClose: () => void;
}

/** Shows the very file that will be sent. */
export function PreviewSheet({ name, prepared, onClose }: PreviewSheetProps) {
  const t = useT();
  const { height } = useWindowDimensions();
  return (
    <Sheet
      title={name}
      subtitle={describePrepared(prepared, t)}
      onClose={onClose}
    >
      <ShelfImage
        file={prepared.file}
        accessibilityLabel={t('upload.asSent')}
        style={{
          width: '100%',
          aspectRatio: prepared.width / prepared.height,
          maxHeight: 0.65 * height,
        }}
      />
    </Sheet>
  );
}
