import HomeLayout from '../home/HomeLayout';

export default function FinanceTab() {
  return <HomeLayout />;
}
