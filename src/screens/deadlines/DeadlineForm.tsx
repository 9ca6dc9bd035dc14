import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type ScrollView } from 'react-native';

import { Button } from '../../components/Button';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import {
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  type Deadline,
  type DeadlineType,
} from '../../domain/deadlines/deadline';
import type { ReminderPreferences } from '../../domain/deadlines/reminderPreferences';
import { useCreateDeadline, useUpdateDeadline } from '../../hooks/deadlines/useDeadlines';
import { useToday } from '../../hooks/useClock';
import { DeadlineChip } from './DeadlineChip';
import {
  getDefaultTitle,
  normalizeTitle,
  toDeadlineInput,
  toFormValues,
  type DeadlineFormValues,
} from './deadlineFormValues';
import { DeadlineTypeField } from './DeadlineTypeField';
import { DueDateField } from './DueDateField';
import { ReminderFields } from './ReminderFields';
import { useDeadlineActions } from './useDeadlineActions';
import { useDeadlineToast } from './useDeadlineToast';

interface DeadlineFormProps {
  /** Undefined for a new deadline, which starts as `initialType`. */
  deadline: Deadline | undefined;
  initialType: DeadlineType;
  preferences: ReminderPreferences;
}

export function DeadlineForm({
  deadline,
  initialType,
  preferences,
}: DeadlineFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const showToast = useDeadlineToast();
  const createDeadline = useCreateDeadline();
  const updateDeadline = useUpdateDeadline();
  const scrollViewRef = useRef<ScrollView>(null);
  const dueDateOffsetRef = useRef(0);
  const { defaultOffsetsDays } = preferences;
  const form = useForm<DeadlineFormValues>({
    mode: 'onTouched',
    defaultValues: toFormValues(
      deadline ?? {
        type: initialType,
        title: getDefaultTitle(t, initialType),
        dueDate: '',
        notes: null,
        reminderOffsetsDays: defaultOffsetsDays,
      },
      defaultOffsetsDays,
    ),
  });
  const { control, formState } = form;
  const isCompleted = Boolean(deadline?.completedAt);

  // The screen closes in an effect, after the render that disables the discard guard.
  const [isFinished, setIsFinished] = useState(false);
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);
  const { toggleCompletion, requestDeletion, dialogs } = useDeadlineActions(() =>
    setIsFinished(true),
  );

  const saveValues = (values: DeadlineFormValues): void => {
    const input = toDeadlineInput(values);
    const onSuccess = (): void => {
      showToast({ message: t('deadlines.form.saved') });
      setIsFinished(true);
    };
    if (deadline) updateDeadline.mutate({ ...deadline, ...input }, { onSuccess });
    else createDeadline.mutate(input, { onSuccess });
  };

  // An invalid text field takes the focus. The date and the offsets below it cannot.
  const scrollToError = (errors: FieldErrors<DeadlineFormValues>): void => {
    if (!errors.title && !errors.notes)
      scrollViewRef.current?.scrollTo({ y: dueDateOffsetRef.current });
  };

  const submitForm = (onValid: (values: DeadlineFormValues) => void): void => {
    Keyboard.dismiss();
    void form.handleSubmit(onValid, scrollToError)();
  };

  return (
    <Screen
      title={t(deadline ? 'deadlines.form.editTitle' : 'deadlines.form.addTitle')}
      scrollViewRef={scrollViewRef}
      headerAction={
        deadline && (
          <IconButton
            icon="trash-outline"
            accessibilityLabel={t('deadlines.deletion.action')}
            onPress={() => requestDeletion(deadline)}
          />
        )
      }
      footer={
        <Button
          label={t('common.save')}
          loading={createDeadline.isPending || updateDeadline.isPending || isFinished}
          onPress={() => submitForm(saveValues)}
        />
      }
    >
      <Column gap="lg">
        {deadline && (
          <Row wrap justify="space-between">
            <DeadlineChip deadline={deadline} today={today} />
            <Button
              variant="secondary"
              icon={isCompleted ? 'arrow-undo-outline' : 'checkmark-circle-outline'}
              label={t(
                isCompleted ? 'deadlines.completion.reopen' : 'deadlines.completion.complete',
              )}
              onPress={() =>
                submitForm((values) =>
                  toggleCompletion({ ...deadline, ...toDeadlineInput(values) }),
                )
              }
            />
          </Row>
        )}
        <DeadlineTypeField form={form} />
        <TextField
          control={control}
          name="title"
          label={t('deadlines.form.title')}
          placeholder={t('deadlines.form.titlePlaceholder')}
          returnKeyType="done"
          rules={{
            validate: (title) => {
              const { length } = normalizeTitle(title);
              if (length === 0) return t('deadlines.form.titleRequired');
              return (
                length <= MAX_TITLE_LENGTH ||
                t('deadlines.form.titleTooLong', { length, maxLength: MAX_TITLE_LENGTH })
              );
            },
          }}
        />
        <View onLayout={({ nativeEvent }) => (dueDateOffsetRef.current = nativeEvent.layout.y)}>
          <DueDateField control={control} isCompleted={isCompleted} />
        </View>
        {!isCompleted && <ReminderFields control={control} preferences={preferences} />}
        <TextField
          multiline
          control={control}
          name="notes"
          label={t('deadlines.form.notes')}
          placeholder={t('deadlines.form.notesPlaceholder')}
          rules={{
            validate: (notes) => {
              const { length } = notes.trim();
              return (
                length <= MAX_NOTES_LENGTH ||
                t('deadlines.form.notesTooLong', { length, maxLength: MAX_NOTES_LENGTH })
              );
            },
          }}
        />
      </Column>
      <DiscardChangesGuard hasUnsavedChanges={formState.isDirty && !isFinished} />
      {dialogs}
    </Screen>
  );
}
