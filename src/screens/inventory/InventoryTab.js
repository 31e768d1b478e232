import HomeLayout from '../home/HomeLayout';

export default function InventoryTab() {
  return <HomeLayout />;
}
