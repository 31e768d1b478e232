import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme';

/** The plumb bob on its white tile. */
export default function Logo({ size = 40 }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={13} fill={colors.paper} />
      <Rect x={23} y={4} width={2} height={9} fill={colors.headerEnd} />
      <Rect x={20.5} y={11} width={7} height={4} rx={1.2} fill={colors.headerEnd} />
      <Path d="M19.5 16.2h9l5.5 6.3H14z" fill={colors.headerStart} />
      <Path d="M14 24h20L24 43z" fill={colors.headerEnd} />
    </Svg>
  );
}
