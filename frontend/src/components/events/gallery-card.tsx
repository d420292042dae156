import { type RaceEvent, VISIBILITIES } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';
import { useSetVisibility } from '@/hooks/events/event-queries';
import { useT } from '@/i18n/locale';
import { fullAddress } from '@/services/events/event-service';
import { shareLink } from '@/services/events/link-sharing';
import { openLink } from '@/services/open-link';
import { showFailure, showToast } from '@/stores/toast.store';
import { space } from '@/styles/theme';
import { Card } from '@/components/common/card';
import { ChoiceChip } from '@/components/common/choice-chip';
import { PillButton } from '@/components/common/pill-button';
import { QuietText } from '@/components/common/quiet-text';

interface GalleryCardProps {
  event: RaceEvent;
}

/** Who can find the gallery, and its link. */
export function GalleryCard({ event }: GalleryCardProps) {
  const t = useT();
  const change = useSetVisibility(event.id);
  const address = fullAddress(event.galleryUrl);
  // Sent again, the value on show would undo a change that this phone has yet to hear of.
  const choose = (visibility: RaceEvent['visibility']) => {
    if (!change.isPending && visibility !== event.visibility)
      change.mutate(visibility);
  };
  const share = async () => {
    if ((await shareLink(event.name, address)) === 'copied')
      showToast(t('events.linkCopied'));
  };
  return (
    <Card>
      <Text role="heading" variant="titleMedium">
        {t('events.gallery')}
      </Text>
      <View>
        <View role="radiogroup" style={styles.row}>
          {VISIBILITIES.map((visibility) => (
            <ChoiceChip
              key={visibility}
              label={t(`events.visibility.${visibility}`)}
              selected={visibility === event.visibility}
              onPress={() => choose(visibility)}
            />
          ))}
          {change.isPending && (
            <ActivityIndicator
              size={20}
              accessibilityLabel={t('common.loading')}
            />
          )}
        </View>
        <QuietText>{t(`events.visibilityHint.${event.visibility}`)}</QuietText>
      </View>
      <Text selectable variant="bodyMedium" numberOfLines={2}>
        {address}
      </Text>
      <View style={styles.row}>
        <PillButton
          mode="outlined"
          icon="share-variant"
          onPress={() => share().catch(showFailure)}
        >
          {t('events.shareLink')}
        </PillButton>
        <PillButton
          icon="open-in-new"
          onPress={() => openLink(address).catch(showFailure)}
        >
          {t('events.openGallery')}
        </PillButton>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
});
