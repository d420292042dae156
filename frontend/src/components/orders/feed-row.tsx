import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useLargeText } from '../../hooks/use-large-text';
import { radius, space, useColors } from '../../styles/theme';
import { Bone, TextBone } from '../common/bone';
import { Card } from '../common/card';
import { QuietText } from '../common/quiet-text';
import { STACK_WIDTH, TILE } from './photo-stack';

interface FeedRowProps {
  picture: ReactNode;
  title: string;
  detail: string;
  /** Beside the title and beside the detail. */
  figure?: ReactNode;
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
  const grow = !large && styles.fill;
  return (
    <Pressable role="button" testID={testID} onPress={onPress}>
      {({ pressed }) => (
        <Card
          style={[
            styles.row,
            large && styles.stacked,
            !!tint && { backgroundColor: tint },
            pressed && { backgroundColor: colors.surfaceVariant },
          ]}
        >
          <View style={styles.picture}>{picture}</View>
          <View style={grow}>
            <View style={line}>
              <Text variant="titleMedium" style={grow}>
                {title}
              </Text>
              {figure}
            </View>
            <View style={[line, !large && styles.wrapping]}>
              <QuietText
                numberOfLines={large ? 2 : 1}
                style={!large && styles.detail}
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
  line: { flexDirection: 'row', alignItems: 'baseline', columnGap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  detail: { flexGrow: 1, flexBasis: 110 },
});
