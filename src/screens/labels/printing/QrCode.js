import createQrCode from 'qrcode-generator';
import { useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../theme';

const AUTOMATIC_VERSION = 0;

function traceModules(data) {
  const qrCode = createQrCode(AUTOMATIC_VERSION, 'M');
  qrCode.addData(data);
  qrCode.make();
  const moduleCount = qrCode.getModuleCount();
  const indexes = Array.from({ length: moduleCount }, (_value, index) => index);
  const squares = indexes.flatMap((row) =>
    indexes.filter((column) => qrCode.isDark(row, column)).map((column) => `M${column} ${row}h1v1h-1z`),
  );
  return { moduleCount, path: squares.join('') };
}

export default function QrCode({ data, size, style }) {
  const { colors } = useTheme();
  const { moduleCount, path } = useMemo(() => traceModules(data), [data]);
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`} style={style}>
      <Path d={path} fill={colors.ink} />
    </Svg>
  );
}
