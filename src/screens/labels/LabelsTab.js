import HomeLayout from '../home/HomeLayout';

export default function LabelsTab() {
  return <HomeLayout />;
}
