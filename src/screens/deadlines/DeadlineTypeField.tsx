import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormField } from '../../components/FormField';
import { Row } from '../../components/Layout';
import { spacing } from '../../constants/theme';
import { deadlineTypes, type DeadlineType } from '../../domain/deadlines/deadline';
import { ChoiceChip } from './ChoiceChip';
import { getDefaultTitle, type DeadlineFormValues } from './deadlineFormValues';
import { deadlineIcons } from './deadlineIcons';

/** Choosing a type also fills in the title, unless the user has typed one. */
export function DeadlineTypeField({
  form,
}: {
  form: UseFormReturn<DeadlineFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'type' });

  const selectType = (type: DeadlineType): void => {
    if (['', getDefaultTitle(t, field.value)].includes(form.getValues('title').trim())) {
      const title = getDefaultTitle(t, type);
      form.setValue('title', title, { shouldDirty: true, shouldValidate: title !== '' });
    }
    field.onChange(type);
  };

  return (
    <FormField label={t('deadlines.form.type')} hint={t(`deadlines.types.${field.value}.rule`)}>
      <Row
        wrap
        align="stretch"
        role="radiogroup"
        aria-label={t('deadlines.form.type')}
        style={styles.options}
      >
        {deadlineTypes.map((type) => (
          <ChoiceChip
            key={type}
            role="radio"
            icon={deadlineIcons[type]}
            label={t(`deadlines.types.${type}.name`)}
            selected={type === field.value}
            onPress={() => selectType(type)}
          />
        ))}
      </Row>
    </FormField>
  );
}

const styles = StyleSheet.create({
  options: { marginBottom: spacing.xs },
});
