import type { ReactElement } from 'react';

import { radii, tones, type Tone } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'info', size = 44 }: IconTileProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: radii.button,
        backgroundColor: colors[background],
      }}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </Column>
  );
}
