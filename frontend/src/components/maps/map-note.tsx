import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space, useColors } from '@/styles/theme';

interface MapNoteProps {
  text: string;
}

/** The map's credit, or why it has no ground. */
export function MapNote({ text }: MapNoteProps) {
  const colors = useColors();
  return (
    <View style={styles.corner}>
      <Text
        variant="bodySmall"
        style={[styles.note, { backgroundColor: colors.surface }]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    left: space.xs,
    right: space.xs,
    bottom: space.xs,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  note: {
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: space.xs,
    overflow: 'hidden',
  },
});
