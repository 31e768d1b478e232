import { isManagerRole } from '@prumo/domain/access';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipRow from '../../components/ChipRow';
import useActiveStore from '../../hooks/useActiveStore';
import CountsSection from './counts/CountsSection';
import ShoppingSection from './shopping/ShoppingSection';
import SuppliersSection from './suppliers/SuppliersSection';

const SECTION_NAMES = ['counts', 'shopping', 'suppliers'];

export default function InventoryTab() {
  const { t } = useTranslation();
  const store = useActiveStore();
  const [sectionName, setSectionName] = useState('counts');
  if (!isManagerRole(store.role)) return <CountsSection />;

  const options = SECTION_NAMES.map((value) => ({ value, label: t(`inventory.sections.${value}`) }));
  const toolbar = <ChipRow options={options} value={sectionName} onChange={setSectionName} />;
  if (sectionName === 'counts') return <CountsSection toolbar={toolbar} />;
  if (sectionName === 'suppliers') return <SuppliersSection toolbar={toolbar} />;
  return <ShoppingSection toolbar={toolbar} onOpenCounts={() => setSectionName('counts')} />;
}
