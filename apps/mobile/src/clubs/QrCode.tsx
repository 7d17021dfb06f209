import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { toQR } from 'toqr';

const SIZE = 220;
const QUIET_MODULES = 4;

function draw(text: string): { side: number; path: string } {
  const modules = toQR(text);
  const width = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, i) =>
    isDark ? `M${QUIET_MODULES + (i % width)} ${QUIET_MODULES + Math.floor(i / width)}h1v1h-1z` : '',
  );
  return { side: width + 2 * QUIET_MODULES, path: squares.join('') };
}

/** Black on white in both themes, since many cameras read no other. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { side, path } = useMemo(() => draw(text), [text]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}
