import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import useActiveStore from '../../../hooks/useActiveStore';
import { saveDrafts } from '../../../state/labels/draftThunks';
import { SIZES } from '../../../theme';
import { formatShelfLife } from '../../../utils/formatShelfLife';
import CopyStepper from './CopyStepper';
import useDrafts from './useDrafts';

/** A chosen draft or, without an `id` and copies, one that a product offers. `onOpen` precedes the label form. */
export default function DraftCard({ draft, now, onOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const storeId = useActiveStore().id;
  const { getCurrentDraft, findProblem, getMaxCopyCount } = useDrafts();
  const { productName, storageMethod, shelfLifeMinutes, copyCount } = getCurrentDraft(draft);
  const problem = copyCount > 0 && findProblem(draft, now);
  const details = [formatShelfLife(t, shelfLifeMinutes), storageMethod && t(`storageMethods.${storageMethod}`)];
  const chosenStripe = problem ? 'late' : 'done';

  function openForm() {
    onOpen?.();
    navigation.navigate('LabelForm', { draft: { ...draft, copyCount: copyCount || 1 } });
  }

  function changeCopyCount(newCount) {
    if (newCount > 0 && !shelfLifeMinutes) return openForm();
    Keyboard.dismiss();
    return dispatch(saveDrafts(storeId, [{ ...draft, copyCount: newCount }]));
  }

  return (
    <Card stripe={copyCount > 0 ? chosenStripe : 'card'} style={styles.card}>
      <Touchable
        aria-label={productName}
        accessibilityHint={t('labels.editDetails')}
        onPress={openForm}
        style={styles.text}
      >
        <AppText variant="heading" numberOfLines={2} style={styles.name}>
          {productName}
        </AppText>
        {problem ? (
          <AppText variant="caption" color="danger">
            {t(`labels.draftProblems.${problem}`)}
          </AppText>
        ) : (
          <AppText variant="caption" numberOfLines={1}>
            {details.filter(Boolean).join(' · ')}
          </AppText>
        )}
      </Touchable>
      {problem ? (
        <IconButton
          icon="close"
          label={t('labels.removeNamed', { name: productName })}
          onPress={() => changeCopyCount(0)}
        />
      ) : (
        <CopyStepper name={productName} value={copyCount} max={getMaxCopyCount(draft)} onChange={changeCopyCount} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 4, marginVertical: -2, padding: 4, paddingLeft: 10 },
  text: { flex: 1, justifyContent: 'center', minHeight: SIZES.touchTarget },
  name: { fontSize: 16 },
});
