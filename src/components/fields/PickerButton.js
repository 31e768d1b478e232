import { Keyboard } from 'react-native';
import AppText from '../AppText';
import Fill from '../Fill';
import Icon from '../Icon';
import Touchable from '../Touchable';
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';

/**
 * A field that shows `valueText`, or else `placeholder`, and opens a picker.
 * `valueCount` is the number of values in `valueText`, which can be truncated.
 */
export default function PickerButton({
  label,
  hint,
  error,
  icon,
  valueText,
  valueCount,
  placeholder,
  disabled,
  onPress,
}) {
  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable aria-label={label ?? placeholder} aria-valuetext={valueText} disabled={disabled} onPress={handlePress}>
        <InputBox icon={icon} hasError={Boolean(error)}>
          <Fill>
            <AppText color={valueText ? 'text' : 'secondaryText'} numberOfLines={2}>
              {valueText || placeholder}
            </AppText>
          </Fill>
          {valueCount > 1 && <AppText variant="label" color="primary">{`(${valueCount})`}</AppText>}
          {!icon && <Icon name="chevron-down" color="secondaryText" />}
        </InputBox>
      </Touchable>
    </FieldFrame>
  );
}
