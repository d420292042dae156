import { MAX_SPOT_NAME, type Plan } from '@event-photo-sales/contract';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Dialog, HelperText, Portal } from 'react-native-paper';
import {
  type SpotDraft,
  useNewSpot,
  WHERE_I_AM,
} from '@/hooks/scouting/use-new-spot';
import { usePlanWords } from '@/hooks/scouting/use-plan-words';
import { useT } from '@/i18n/locale';
import { space } from '@/styles/theme';
import { DialogCard } from '@/components/common/dialog-card';
import { QuietText } from '@/components/common/quiet-text';
import { ChoiceRow } from './choice-row';
import { FormField } from './form-field';

interface AddSpotDialogProps {
  plan: Plan;
  draft: SpotDraft;
  onClose: () => void;
}

export function AddSpotDialog({ plan, draft, onClose }: AddSpotDialogProps) {
  const t = useT();
  const words = usePlanWords(plan, draft.day);
  const { fields, faults, courses, course, ...form } = useNewSpot(plan, draft);
  const save = async () => (await form.save()) && onClose();
  const untouched = !fields.name && !form.saving;
  const placeName = (id: string) => {
    const along = courses.find((each) => each.id === id);
    if (!along) return t('scouting.add.whereIAm');
    return courses.length > 1 ? words.course(along) : t('scouting.add.atKm');
  };
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <DialogCard
            title={t('scouting.add.title')}
            dismissable={untouched}
            onCancel={onClose}
            action={{
              children: t('common.save'),
              loading: form.saving,
              onPress: () => void save(),
            }}
            style={styles.dialog}
          >
            <ScrollView keyboardShouldPersistTaps="handled">
              <Dialog.Content style={styles.content}>
                <QuietText>
                  {`${words.day(draft.day)} · ${words.person(draft.assigneeId)}`}
                </QuietText>
                <FormField
                  label={t('scouting.add.name')}
                  value={fields.name}
                  fault={faults.name}
                  maxLength={MAX_SPOT_NAME}
                  onChangeText={(name) => form.set({ name })}
                  onSubmitEditing={save}
                />
                {!draft.point && (
                  <ChoiceRow
                    label={t('scouting.add.where')}
                    options={[WHERE_I_AM, ...courses.map(({ id }) => id)]}
                    nameOf={placeName}
                    chosen={fields.place}
                    onChoose={(place) => form.set({ place })}
                  />
                )}
                {course ? (
                  <FormField
                    label={t('scouting.add.km')}
                    value={fields.km}
                    fault={faults.place}
                    inputMode="decimal"
                    onChangeText={(km) => form.set({ km })}
                    onSubmitEditing={save}
                  />
                ) : (
                  !draft.point && (
                    <HelperText
                      type={faults.place ? 'error' : 'info'}
                      padding="none"
                      aria-live="polite"
                    >
                      {faults.place ?? t('scouting.add.whereIAmHint')}
                    </HelperText>
                  )
                )}
              </Dialog.Content>
            </ScrollView>
          </DialogCard>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    width: '92%',
    maxHeight: '96%',
    flexShrink: 1,
    marginBottom: space.sm,
  },
  content: { gap: space.sm, paddingBottom: space.xs },
});
