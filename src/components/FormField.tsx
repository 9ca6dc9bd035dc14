import type { PropsWithChildren, ReactElement } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FormFieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function FormField({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FormFieldProps>): ReactElement {
  useAnnouncement(error ?? null);

  return (
    <Column gap="xs">
      <Text variant="bodyStrong">{label}</Text>
      {children}
      {error !== undefined && (
        <Row gap="xs" align="flex-start">
          <Icon name="alert-circle" size={16} color="error" />
          <Text variant="caption" color="error">
            {error}
          </Text>
        </Row>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="onSurfaceVariant">
          {hint}
        </Text>
      )}
    </Column>
  );
}
