import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/Card';
import useNow from '../../../hooks/useNow';
import { getActionColor } from './ActionBadges';
import ActionSummary from './ActionSummary';

export default function ActionCard({ action, showsStore = false }) {
  const navigation = useNavigation();
  const now = useNow();
  return (
    <Card
      stripe={getActionColor(action, now)}
      onPress={() => navigation.navigate('CorrectiveAction', { actionId: action.id })}
    >
      <ActionSummary action={action} now={now} showsStore={showsStore} />
    </Card>
  );
}
