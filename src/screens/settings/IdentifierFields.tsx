import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { Column } from '../../components/Layout';
import { TextField } from '../../components/TextField';
import type { UserMode } from '../../domain/profile';
import {
  fieldsByMode,
  getInputStatus,
  isInputAccepted,
  type IdentifierField,
  type IdentifierInputs,
} from '../../domain/settings/identifiers';

// No field has a `maxLength`: it would cut pasted text to a valid number that is someone else's.
const inputPropsByField = {
  tlcLicenseNumber: { keyboardType: 'number-pad' },
  plateNumber: { keyboardType: 'ascii-capable' },
  plateState: { keyboardType: 'ascii-capable', selectTextOnFocus: true },
  vehicleLicenseNumber: { keyboardType: 'numbers-and-punctuation' },
  applicationNumber: { keyboardType: 'numbers-and-punctuation' },
} satisfies Record<IdentifierField, TextInputProps>;

interface IdentifierFieldsProps {
  form: UseFormReturn<IdentifierInputs>;
  mode: UserMode;
  focusField?: IdentifierField;
}

export function IdentifierFields({ form, mode, focusField }: IdentifierFieldsProps): ReactElement {
  const { t } = useTranslation();
  const fields = fieldsByMode[mode];

  // Text that is only unfinished gets its error when the field loses focus.
  const validateDuringTyping = (field: IdentifierField): void => {
    if (getInputStatus(field, form.getValues(field)) === 'invalid') void form.trigger(field);
    else form.clearErrors(field);
  };

  return (
    <Column gap="lg">
      {fields.map((field, index) => {
        const nextField = fields[index + 1];
        return (
          <TextField
            key={field}
            selectTextOnFocus={field === focusField}
            {...inputPropsByField[field]}
            control={form.control}
            name={field}
            label={t(`profile.fields.${field}.label`)}
            hint={t(`profile.fields.${field}.hint`)}
            rules={{
              validate: (_text, inputs) =>
                isInputAccepted(field, inputs) || t(`profile.fields.${field}.error`),
              onChange: () => validateDuringTyping(field),
            }}
            autoFocus={field === focusField}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType={nextField ? 'next' : 'done'}
            // The iOS number pad gets a toolbar button, whose default label is always English.
            inputAccessoryViewButtonLabel={t('common.continue')}
            submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={nextField && (() => form.setFocus(nextField))}
          />
        );
      })}
    </Column>
  );
}
