import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QuietText } from '@/components/common/quiet-text';
import { LanguageChoice } from '@/components/settings/language-choice';
import { SignInArt } from '@/components/sign-in/sign-in-art';
import { SignInForm } from '@/components/sign-in/sign-in-form';
import { useKeyboardOpen } from '@/hooks/sign-in/use-keyboard-open';
import { useTwoPanes } from '@/hooks/use-two-panes';
import { useT } from '@/i18n/locale';
import { radius, space, useColors } from '@/styles/theme';

const FORM_WIDTH = 400;
const LEAST_ART_HEIGHT = 130;

export function SignInScreen() {
  const t = useT();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const wide = useTwoPanes();
  // The art and the heading give their room to the keyboard.
  const typing = useKeyboardOpen();
  const surface = { backgroundColor: colors.surface };
  const clearOfEdges = {
    paddingTop: space.lg + (wide ? insets.top : 0),
    paddingRight: space.lg + insets.right,
    paddingBottom: space.sm + insets.bottom,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, surface]}>
      <View style={styles.panes}>
        {wide && <SignInArt style={styles.sideArt} />}
        <ScrollView
          style={styles.fill}
          contentContainerStyle={styles.grow}
          keyboardShouldPersistTaps="handled"
          bounces={false}
        >
          {!wide && (
            <SignInArt
              style={[
                styles.topArt,
                {
                  minHeight:
                    insets.top + radius.sheet + (typing ? 0 : LEAST_ART_HEIGHT),
                },
              ]}
            />
          )}
          <View
            style={[
              styles.panel,
              wide ? styles.grow : styles.sheet,
              surface,
              clearOfEdges,
            ]}
          >
            <View style={styles.column}>
              {!typing && (
                <View style={styles.heading}>
                  <Text
                    role="heading"
                    variant="headlineMedium"
                    maxFontSizeMultiplier={1.5}
                  >
                    {t('signIn.name')}
                  </Text>
                  <QuietText>{t('signIn.tagline')}</QuietText>
                </View>
              )}
              <SignInForm />
              <View style={styles.languages}>
                <LanguageChoice />
              </View>
            </View>
          </View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  sideArt: { width: '50%' },
  topArt: { flexGrow: 1, marginBottom: -radius.sheet },
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: space.lg,
  },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  column: { width: '100%', maxWidth: FORM_WIDTH, gap: space.sm },
  heading: { gap: space.xs, marginBottom: space.xs },
  languages: { alignItems: 'center' },
});
