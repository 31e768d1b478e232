import { useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme';
import traceQrCode from '../utils/traceQrCode';

export default function QrCode({ data, size, style }) {
  const { colors } = useTheme();
  const { moduleCount, path } = useMemo(() => traceQrCode(data), [data]);
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`} style={style}>
      <Path d={path} fill={colors.ink} />
    </Svg>
  );
}
