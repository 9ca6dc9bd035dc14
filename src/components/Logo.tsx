import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../hooks/useColors';

/** The roof light of assets/logo.svg, for a `header` background. */
export function Logo({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 96 96"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d="M48 13v10M25 19l5 8M71 19l-5 8" stroke={colors.accent} strokeWidth={5} />
      <Path d="M26 39h44l8 28H18z" fill={colors.accent} stroke={colors.accent} strokeWidth={8} />
      <Path d="m38 53 7 7 14-14" stroke={colors.header} strokeWidth={6} />
      <Path d="M11 79h74" stroke={colors.onHero} strokeWidth={7} />
    </Svg>
  );
}
