import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button';

/** Hides a form's less common fields behind a button. They stay open afterwards, so their errors are never hidden. */
export default function MoreOptions({ isInitiallyOpen = false, children }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (isOpen) return children;
  return (
    <Button
      variant="text"
      isCompact
      icon="chevron-down"
      label={t('common.moreOptions')}
      onPress={() => setIsOpen(true)}
    />
  );
}
