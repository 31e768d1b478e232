import { StyleSheet } from 'react-native';
import { SIZES, useTheme } from '../../theme';
import Icon from '../Icon';
import Row from '../Row';

/** The bordered box that text and picker fields share. */
export default function InputBox({ icon, hasError, isFocused, children }) {
  const { colors } = useTheme();
  const borderColor = (hasError && colors.danger) || (isFocused && colors.primary) || colors.fieldBorder;
  return (
    <Row style={[styles.box, { backgroundColor: colors.card, borderColor }]}>
      {icon && <Icon name={icon} color="secondaryText" size={20} />}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 52, paddingHorizontal: SIZES.gap, borderWidth: 1, borderRadius: SIZES.controlRadius },
});
