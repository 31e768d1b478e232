import HomeLayout from '../../home/HomeLayout';
import TaskList from './TaskList';

export default function TasksTab() {
  return (
    <HomeLayout>
      <TaskList />
    </HomeLayout>
  );
}
