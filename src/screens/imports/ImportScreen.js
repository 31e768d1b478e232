import { hasImportChanges, IMPORT_KINDS } from '@prumo/domain/imports';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import useActiveStore from '../../hooks/useActiveStore';
import ImportInstructions from './ImportInstructions';
import ImportPreview from './ImportPreview';
import ImportProgress from './ImportProgress';
import ImportResult from './ImportResult';
import useImport from './useImport';

/** Imports or exports what the route parameter `kind` names. */
export default function ImportScreen({ navigation, route }) {
  const { kind = IMPORT_KINDS[0] } = route.params ?? {};
  const { t } = useTranslation();
  const { companyId, companyName } = useActiveStore();
  const { step, file, report, error, pickFile, applyFile } = useImport({ kind, companyId });

  function getStartProps() {
    return {
      title: t('imports.title'),
      subtitle: companyName,
      children: <ImportInstructions kind={kind} error={error} />,
      mainAction: <Button icon="upload" label={t('imports.pickFile')} onPress={pickFile} />,
    };
  }

  function getPreviewProps() {
    const canApply = report.errorCount === 0 && hasImportChanges(report);
    const pickButton = (
      <Button
        variant={canApply ? 'secondary' : 'primary'}
        label={t(canApply ? 'imports.pickAnother' : 'imports.pickFile')}
        onPress={pickFile}
      />
    );
    return {
      children: <ImportPreview kind={kind} report={report} error={error} />,
      secondaryAction: canApply && pickButton,
      mainAction: canApply ? <Button label={t('imports.apply')} onPress={applyFile} /> : pickButton,
    };
  }

  function getResultProps() {
    return {
      children: <ImportResult kind={kind} report={report} />,
      mainAction:
        report.codeMemberCount > 0 ? (
          <Button icon="qrcode" label={t('members.sheet.title')} onPress={() => navigation.replace('SignInSheet')} />
        ) : (
          <Button label={t('imports.finish')} onPress={navigation.goBack} />
        ),
    };
  }

  const getProgressProps = () => ({ children: <ImportProgress step={step} /> });
  const getStepProps =
    { start: getStartProps, preview: getPreviewProps, done: getResultProps }[step] ?? getProgressProps;
  return <Screen title={t(`imports.${kind}.title`)} subtitle={file?.name} {...getStepProps()} />;
}
