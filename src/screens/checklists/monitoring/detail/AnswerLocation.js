import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../../components/AppText';
import Fill from '../../../../components/Fill';
import Touchable from '../../../../components/Touchable';
import useEvidenceFormatters from '../../../../hooks/useEvidenceFormatters';
import { SIZES } from '../../../../theme';
import AttributeList from '../../AttributeList';
import { buildMapParameters } from './RunMap';

/** Where `answer` was given and when it arrived. With a position, a tap opens its map. */
export default function AnswerLocation({ run, answer }) {
  const { t } = useTranslation();
  const { formatAnswerLocation, formatReceipt } = useEvidenceFormatters();
  const navigation = useNavigation();
  const location = formatAnswerLocation(answer);
  const attributeList = (
    <AttributeList
      isMultiline
      attributes={{ location, receipt: answer.receivedAt && formatReceipt(answer.receivedAt, run) }}
    />
  );
  if (!location) return attributeList;

  return (
    <Touchable onPress={() => navigation.navigate('AnswerMap', buildMapParameters(run, [answer]))} style={styles.row}>
      <Fill>{attributeList}</Fill>
      <AppText variant="label" color="primary">
        {t('evidence.map')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: SIZES.touchTarget },
});
