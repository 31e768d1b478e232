import { StyleSheet } from 'react-native';
import useAsyncAction from '../hooks/useAsyncAction';
import { SIZES } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** `label` is read by screen readers. An async `onPress` is handled as in Button. */
export default function IconButton({ icon, label, color = 'primary', onPress, style, ...touchableProps }) {
  const [handlePress] = useAsyncAction(onPress);
  return (
    <Touchable aria-label={label} onPress={() => handlePress()} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.controlRadius,
  },
});
