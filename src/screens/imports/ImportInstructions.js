import { IMPORT_COLUMNS, IMPORT_KINDS } from '@prumo/domain/imports';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChipRow from '../../components/ChipRow';
import ScrollContent from '../../components/ScrollContent';
import useActiveStore from '../../hooks/useActiveStore';
import useFormatters from '../../hooks/useFormatters';
import { shareExport } from '../../state/imports/thunks';
import ConnectionNotice from '../stores/ConnectionNotice';

export default function ImportInstructions({ kind, error }) {
  const { t, i18n } = useTranslation();
  const { formatError } = useFormatters();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { companyId } = useActiveStore();
  const getKindName = (value) => t(`imports.${value}.name`);
  const joinColumnNames = (isRequired) =>
    IMPORT_COLUMNS[kind]
      .filter((column) => Boolean(column.isRequired) === isRequired)
      .map(({ names }) => names[i18n.language])
      .join(', ');

  return (
    <ScrollContent>
      <ChipRow
        options={IMPORT_KINDS.map((value) => ({ value, label: getKindName(value) }))}
        value={kind}
        onChange={(value) => navigation.setParams({ kind: value })}
      />
      {error ? <Banner variant="error" message={formatError(error)} /> : <ConnectionNotice />}
      <Card>
        <AppText>{t(`imports.${kind}.exportHint`)}</AppText>
        <Button
          variant="secondary"
          isCompact
          icon="download"
          label={t('imports.export')}
          onPress={() => dispatch(shareExport({ kind, companyId }, getKindName(kind)))}
        />
      </Card>
      <Card>
        <AppText variant="heading">{t('imports.columnsTitle')}</AppText>
        <AppText>{t('imports.requiredColumns', { names: joinColumnNames(true) })}</AppText>
        <AppText>{t('imports.optionalColumns', { names: joinColumnNames(false) })}</AppText>
        <AppText variant="caption">{t(`imports.${kind}.rules`)}</AppText>
        <AppText variant="caption">{t('imports.generalRules')}</AppText>
      </Card>
    </ScrollContent>
  );
}
