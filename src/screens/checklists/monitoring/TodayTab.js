import HomeLayout from '../../home/HomeLayout';

export default function TodayTab() {
  return <HomeLayout />;
}
