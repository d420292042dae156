import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useLargeText } from '@/hooks/use-large-text';
import { figures, radius, space, useColors } from '@/styles/theme';
import { Bone, TextBone } from '@/components/common/bone';
import { Card } from '@/components/common/card';
import { QuietText } from '@/components/common/quiet-text';
import { ArrivalWash } from './arrival-wash';
import { STACK_WIDTH, TILE } from './photo-stack';

const NARROW = 360;

interface FeedRowProps {
  picture: ReactNode;
  title: string;
  detail: string;
  /** Beside the title and beside the detail. */
  figure?: { text: string; color: string };
  note?: string;
  /** The ground of a row that has just arrived. */
  tint?: string;
  testID: string;
  onPress: () => void;
}

/** The shape that sales, refunds and bravos share. */
export function FeedRow({
  picture,
  title,
  detail,
  figure,
  note,
  tint,
  testID,
  onPress,
}: FeedRowProps) {
  const colors = useColors();
  const large = useLargeText();
  const line = !large && styles.line;
  const variant =
    useWindowDimensions().width < NARROW ? 'titleSmall' : 'titleMedium';
  return (
    <Pressable role="button" testID={testID} onPress={onPress}>
      {({ pressed }) => (
        <Card
          style={[
            styles.row,
            large && styles.stacked,
            pressed && { backgroundColor: colors.surfaceVariant },
          ]}
        >
          {tint && <ArrivalWash color={tint} />}
          <View style={styles.picture}>{picture}</View>
          <View style={!large && styles.fill}>
            <View style={line}>
              <Text
                variant={variant}
                style={[styles.bold, !large && styles.label]}
              >
                {title}
              </Text>
              {figure && (
                <Text
                  variant={variant}
                  style={[styles.bold, figures, { color: figure.color }]}
                >
                  {figure.text}
                </Text>
              )}
            </View>
            <View style={line}>
              <QuietText
                numberOfLines={large ? 2 : 1}
                style={!large && styles.label}
              >
                {detail}
              </QuietText>
              {note && <QuietText variant="bodySmall">{note}</QuietText>}
            </View>
          </View>
        </Card>
      )}
    </Pressable>
  );
}

export function FeedRowSkeleton() {
  const large = useLargeText();
  return (
    <Card style={[styles.row, large && styles.stacked]}>
      <View style={styles.picture}>
        <Bone style={styles.tile} />
      </View>
      <View style={!large && styles.fill}>
        <TextBone variant="titleMedium" width="55%" />
        <TextBone variant="bodyMedium" width="75%" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  picture: { width: STACK_WIDTH, height: TILE },
  tile: { width: TILE, height: TILE, borderRadius: radius.tile },
  fill: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  bold: { fontWeight: '700' },
  // What stands beside it takes the next line rather than squeeze it further.
  label: { flexGrow: 1, flexBasis: 120 },
});
