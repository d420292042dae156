import type { FaceMatch } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { useT } from '@/i18n/locale';
import { radius, space, useColors } from '@/styles/theme';
import { Icon } from '@/components/common/icon';
import { PhotoCaption } from './photo-caption';
import { RingedPhoto } from './ringed-photo';
import { SquareTile } from './square-tile';

interface MatchTileProps {
  match: FaceMatch;
  checked: boolean;
  onPress: () => void;
}

export function MatchTile({
  match: { photo, box },
  checked,
  onPress,
}: MatchTileProps) {
  const t = useT();
  const colors = useColors();
  return (
    <View style={styles.cell}>
      <SquareTile
        role="checkbox"
        aria-checked={checked}
        aria-label={t('gallery.photo', { number: photo.number })}
        onPress={onPress}
      >
        <RingedPhoto photo={photo} rings={[{ box }]} />
        <View style={[styles.mark, { backgroundColor: colors.surface }]}>
          <Icon
            name={checked ? 'check-circle' : 'circle-outline'}
            color={checked ? colors.primary : colors.onSurfaceVariant}
          />
        </View>
      </SquareTile>
      <PhotoCaption photo={photo} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '50%', padding: space.xs, gap: 2 },
  mark: {
    position: 'absolute',
    top: space.xs,
    left: space.xs,
    borderRadius: radius.pill,
  },
});
