import HomeLayout from '../../home/HomeLayout';

export default function TasksTab() {
  return <HomeLayout />;
}
