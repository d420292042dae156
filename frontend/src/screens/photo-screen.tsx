import type { Photo } from '@event-photo-sales/contract';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { OfflineBanner } from '@/components/common/offline-banner';
import { PillButton } from '@/components/common/pill-button';
import { QuietText } from '@/components/common/quiet-text';
import { RoundButton } from '@/components/common/round-button';
import { ToastRoom } from '@/components/common/toast-room';
import { PhotoActions } from '@/components/gallery/photo-actions';
import { GalleryPosition } from '@/components/photo-viewer/gallery-position';
import { PhotoFacts } from '@/components/photo-viewer/photo-facts';
import { PhotoStage } from '@/components/photo-viewer/photo-stage';
import { usePhoto } from '@/hooks/photo-viewer/photo-queries';
import { useKeys } from '@/hooks/use-keys';
import { useT } from '@/i18n/locale';
import type { KnownPhoto, StackProps } from '@/navigation/routes';
import { describeFailure } from '@/services/failure';
import { darkTheme, space } from '@/styles/theme';

const isWhole = (photo?: KnownPhoto): photo is Photo => !!photo?.status;

/** The one full-screen viewer. It is dark in both schemes. */
export function PhotoScreen({ route, navigation }: StackProps<'Photo'>) {
  const t = useT();
  const focused = useIsFocused();
  const { photoId, photoIds = [], known: knownPhotos, gallery } = route.params;
  const known = useMemo(
    () => new Map(knownPhotos?.map((photo) => [photo.id, photo])),
    [knownPhotos],
  );
  const ids = photoIds.includes(photoId) ? photoIds : [photoId];
  const index = ids.indexOf(photoId);
  const { data, error, dataUpdatedAt, refetch } = usePhoto(photoId);
  const photo = data ?? known.get(photoId);
  const title = photo?.number
    ? t('photo.numbered', { number: photo.number })
    : t('photo.title');

  const turn = (to: number) => {
    if (ids[to]) navigation.setParams({ photoId: ids[to] });
  };
  const dropDeleted = () => {
    const next = ids[index + 1] ?? ids[index - 1];
    if (!next) return navigation.goBack();
    navigation.setParams({
      photoId: next,
      photoIds: ids.filter((id) => id !== photoId),
    });
  };
  const extend = (more: KnownPhoto[]) =>
    navigation.setParams({
      photoIds: [...ids, ...more.map(({ id }) => id)],
      known: [...known.values(), ...more],
    });
  useKeys({
    Escape: focused ? navigation.goBack : undefined,
    ArrowLeft: () => turn(index - 1),
    ArrowRight: () => turn(index + 1),
  });

  return (
    <ThemeProvider theme={darkTheme}>
      <SafeAreaView style={styles.screen}>
        {focused && <StatusBar style="light" />}
        <View style={styles.header}>
          <RoundButton
            icon="arrow-left"
            iconColor={darkTheme.colors.onPhoto}
            accessibilityLabel={t('common.back')}
            onPress={() => navigation.goBack()}
          />
          <View style={styles.titles}>
            <Text role="heading" variant="titleMedium">
              {title}
            </Text>
            <QuietText numberOfLines={1}>
              {photo?.eventName ?? '\u00a0'}
            </QuietText>
          </View>
          {gallery && (
            <GalleryPosition
              gallery={gallery}
              photoIds={ids}
              index={index}
              onMore={extend}
            />
          )}
          {!gallery && ids.length > 1 && (
            <QuietText>
              {t('photo.position', { position: index + 1, total: ids.length })}
            </QuietText>
          )}
        </View>
        <OfflineBanner updatedAt={dataUpdatedAt} />
        <ToastRoom />
        <PhotoStage
          photoIds={ids}
          index={index}
          known={known}
          label={title}
          onTurn={turn}
        />
        <ScrollView style={styles.footer} contentContainerStyle={styles.facts}>
          {isWhole(photo) && <PhotoFacts photo={photo} />}
          {isWhole(photo) && photo.status !== 'deleted' && (
            <PhotoActions
              key={photo.id}
              photo={photo}
              onDeleted={dropDeleted}
            />
          )}
          {!isWhole(photo) && error && (
            <>
              <QuietText style={styles.failure}>
                {describeFailure(error, t)}
              </QuietText>
              <PillButton onPress={() => refetch()}>
                {t('common.retry')}
              </PillButton>
            </>
          )}
        </ScrollView>
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkTheme.colors.photoBackdrop },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.md,
  },
  titles: { flex: 1 },
  footer: { flexGrow: 0, maxHeight: '40%' },
  // As tall as the facts and actions, so that the photo holds still while they load.
  facts: { minHeight: 104, gap: space.sm, padding: space.sm },
  failure: { textAlign: 'center' },
});
