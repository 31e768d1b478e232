import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

const PIXELS_PER_DEGREE = 30_000;
const METERS_PER_DEGREE = 111_000;

/** Draws `pins` and `circle` over a street grid that is centred on the first pin. */
export default function FakePinMap({ style, pins, circle }) {
  const projectPoint = ({ lat, lng }) => ({
    cx: (lng - pins[0].lng) * PIXELS_PER_DEGREE,
    cy: (pins[0].lat - lat) * PIXELS_PER_DEGREE,
  });

  return (
    <View testID="map" style={style}>
      <Svg width="100%" height="100%" viewBox="-180 -80 360 160" preserveAspectRatio="xMidYMid slice">
        <Rect x={-180} y={-80} width={360} height={160} fill="#e8eadf" />
        <Path
          d="M-180-40L180-20M-180 30L180 55M-120-80L-140 80M-20-80L-35 80M95-80L80 80"
          stroke="#fff"
          strokeWidth={9}
        />
        {circle && (
          <Circle
            {...projectPoint(circle)}
            r={(circle.radiusM / METERS_PER_DEGREE) * PIXELS_PER_DEGREE}
            stroke={circle.color}
            fill="none"
          />
        )}
        {pins.map((pin) => (
          <Circle key={pin.id} {...projectPoint(pin)} r={7} fill="#e53935" stroke="#fff" strokeWidth={2} />
        ))}
      </Svg>
    </View>
  );
}
