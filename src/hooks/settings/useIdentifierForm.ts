import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Identifiers } from '../../domain/profile';
import { toIdentifierInputs, type IdentifierInputs } from '../../domain/settings/identifiers';

/** The form state for `IdentifierFields`, which adds the validation that runs during typing. */
export function useIdentifierForm(savedIdentifiers?: Identifiers): UseFormReturn<IdentifierInputs> {
  return useForm({
    defaultValues: toIdentifierInputs(savedIdentifiers),
    mode: 'onBlur',
    reValidateMode: 'onBlur',
  });
}
