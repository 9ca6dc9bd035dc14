import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Layout';
import { useFormatters } from '../../hooks/useFormatters';
import { ChoiceChip } from './ChoiceChip';

interface HourPickerDialogProps {
  title: string;
  value: number;
  disabledHour: number;
  onSelect: (hour: number) => void;
  onClose: () => void;
}

export function HourPickerDialog({
  title,
  value,
  disabledHour,
  onSelect,
  onClose,
}: HourPickerDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatHour } = useFormatters();
  return (
    <Dialog title={title} onDismiss={onClose}>
      <Row wrap role="radiogroup" aria-label={title}>
        {range(24).map((hour) => (
          <ChoiceChip
            key={hour}
            role="radio"
            label={formatHour(hour)}
            selected={hour === value}
            disabled={hour === disabledHour}
            onPress={() => {
              onSelect(hour);
              onClose();
            }}
          />
        ))}
      </Row>
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
