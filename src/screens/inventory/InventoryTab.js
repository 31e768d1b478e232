import { isManagerRole } from '@prumo/domain/access';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipRow from '../../components/ChipRow';
import useActiveStore from '../../hooks/useActiveStore';
import CountsSection from './counts/CountsSection';
import ShoppingSection from './shopping/ShoppingSection';
import SuppliersSection from './suppliers/SuppliersSection';

const SECTION_COMPONENTS = { counts: CountsSection, shopping: ShoppingSection, suppliers: SuppliersSection };

export default function InventoryTab() {
  const { t } = useTranslation();
  const store = useActiveStore();
  const [sectionName, setSectionName] = useState('counts');
  if (!isManagerRole(store.role)) return <CountsSection />;

  const Section = SECTION_COMPONENTS[sectionName];
  const options = Object.keys(SECTION_COMPONENTS).map((value) => ({ value, label: t(`inventory.sections.${value}`) }));
  return <Section toolbar={<ChipRow options={options} value={sectionName} onChange={setSectionName} />} />;
}
