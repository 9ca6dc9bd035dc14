import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { RadioCard } from '../../components/RadioCard';
import { Text } from '../../components/Text';
import type { UserMode } from '../../domain/profile';

const modes = ['driver', 'candidate', 'both'] as const;

export const modeIcons: Record<UserMode, IconName> = {
  driver: 'car-outline',
  candidate: 'school-outline',
  both: 'layers-outline',
};

interface ModePickerProps {
  value: UserMode;
  onChange: (mode: UserMode) => void;
}

export function ModePicker({ value, onChange }: ModePickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column role="radiogroup" aria-label={t('profile.mode')} gap="md">
      {modes.map((mode) => {
        const isSelected = mode === value;
        return (
          <RadioCard key={mode} selected={isSelected} onSelect={() => onChange(mode)}>
            <Row gap="md">
              <IconTile icon={modeIcons[mode]} />
              <Column fill>
                <Text variant="cardTitle">{t(`profile.modes.${mode}.title`)}</Text>
                <Text variant="caption" color="onSurfaceVariant">
                  {t(`profile.modes.${mode}.description`)}
                </Text>
              </Column>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={22}
                color={isSelected ? 'primary' : 'controlOutline'}
              />
            </Row>
          </RadioCard>
        );
      })}
    </Column>
  );
}
