import type { Photo } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useT } from '@/i18n/locale';
import type { Translate } from '@/i18n/translate';
import { radius, space, useColors } from '@/styles/theme';
import { Icon, type IconName } from '@/components/common/icon';

interface FactProps {
  icon: IconName;
  text: string;
  /** Lights the icon. */
  accent?: string | false;
}

function Fact({ icon, text, accent }: FactProps) {
  const colors = useColors();
  return (
    <View style={[styles.fact, { backgroundColor: colors.surface }]}>
      <Icon name={icon} size={16} color={accent || colors.onSurfaceVariant} />
      <Text variant="labelLarge" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

function bibsOf({ status, bibs }: Photo, t: Translate): string {
  if (bibs.length)
    return t('photo.bibs', { count: bibs.length, list: bibs.join(', ') });
  return t(status === 'processing' ? 'photo.processing' : 'photo.noBib');
}

interface PhotoFactsProps {
  photo: Photo;
}

export function PhotoFacts({ photo }: PhotoFactsProps) {
  const t = useT();
  const colors = useColors();
  const { sold, likes, bravos } = photo;
  return (
    <View style={styles.facts}>
      {photo.status === 'deleted' && (
        <Fact
          icon="delete-outline"
          text={t('photo.deleted')}
          accent={colors.error}
        />
      )}
      <Fact icon="run" text={bibsOf(photo, t)} />
      <Fact
        icon={sold ? 'check-circle' : 'tag-outline'}
        text={t(sold ? 'photo.sold' : 'photo.unsold')}
        accent={sold && colors.gain}
      />
      <Fact
        icon="hand-clap"
        text={t('photo.bravos', { count: bravos })}
        accent={bravos > 0 && colors.applause}
      />
      <Fact
        icon="heart"
        text={t('photo.likes', { count: likes })}
        accent={likes > 0 && colors.error}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.xs,
  },
  fact: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: 8,
    borderRadius: radius.sheet,
  },
  text: { flexShrink: 1 },
});
