import { StyleSheet, View } from 'react-native';
import { HelperText, TextInput, type TextInputProps } from 'react-native-paper';
import { INPUT_HEIGHT } from '@/styles/theme';

interface FormFieldProps extends TextInputProps {
  label: string;
  fault?: string;
}

export function FormField({ fault, ...props }: FormFieldProps) {
  return (
    <View>
      <TextInput
        {...props}
        mode="outlined"
        aria-label={props.label}
        error={!!fault}
        style={styles.input}
      />
      {fault && (
        <HelperText type="error" role="alert">
          {fault}
        </HelperText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ input: { height: INPUT_HEIGHT } });
