import Svg, { Path, Rect } from 'react-native-svg';
import plumbBob from '../assets/plumbBob.json';
import { useTheme } from '../theme';

/** The plumb bob on its white tile. */
export default function Logo({ size = 40 }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={13} fill={colors.paper} />
      <Path d={plumbBob.body} fill={colors.headerEnd} />
      <Path d={plumbBob.band} fill={colors.headerStart} />
    </Svg>
  );
}
