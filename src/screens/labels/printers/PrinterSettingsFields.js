import { getLanguageDefaults, LANGUAGE_OPTIONS, PRINTER_LANGUAGES } from '@prumo/domain/labels';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../../components/fields/ChipsField';
import SwitchField from '../../../components/fields/SwitchField';
import ListRow from '../../../components/ListRow';

/** The settings that the model has chosen, collapsed. `onChange` receives the changed fields. */
export default function PrinterSettingsFields({ printer, onChange }) {
  const { t } = useTranslation();
  const [isToggledOpen, setIsToggledOpen] = useState(null);
  const isExpanded = isToggledOpen ?? printer.model === 'other';
  const { dpis, codePages } = LANGUAGE_OPTIONS[printer.language];

  function changeLanguage(language) {
    if (language !== printer.language) onChange({ ...getLanguageDefaults(language), answersStatus: null });
  }

  return (
    <>
      <ListRow
        title={t('printers.advanced')}
        icon="tune"
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => setIsToggledOpen(!isExpanded)}
      />
      {isExpanded && (
        <>
          <ChipsField
            label={t('printers.language')}
            hint={t('printers.languageHint')}
            options={PRINTER_LANGUAGES.map((value) => ({ value, label: t(`printers.languages.${value}`) }))}
            value={printer.language}
            onChange={changeLanguage}
          />
          {dpis.length > 1 && (
            <ChipsField
              label={t('printers.resolution')}
              options={dpis.map((value) => ({ value, label: `${value} dpi` }))}
              value={printer.dpi}
              onChange={(dpi) => onChange({ dpi })}
            />
          )}
          <ChipsField
            label={t('printers.codePage')}
            options={codePages.map((value) => ({ value, label: t(`printers.codePages.${value}`) }))}
            value={printer.codePage}
            onChange={(codePage) => onChange({ codePage })}
          />
          <SwitchField
            label={t('printers.wifiOnly')}
            hint={t('printers.wifiOnlyHint')}
            value={printer.isWifiOnly}
            onChange={(isWifiOnly) => onChange({ isWifiOnly })}
          />
        </>
      )}
    </>
  );
}
