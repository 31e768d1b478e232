import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Fill from '../../components/Fill';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { SIZES } from '../../theme';

export default function IconParagraph({ icon, color = 'primary', title, text }) {
  return (
    <Row gap={SIZES.gap} style={styles.row}>
      <Icon name={icon} color={color} />
      <Fill style={styles.text}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="secondaryText">{text}</AppText>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  text: { gap: 4 },
});
