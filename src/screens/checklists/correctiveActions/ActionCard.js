import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Card from '../../../components/Card';
import useNow from '../../../hooks/useNow';
import { getActionColor } from './ActionBadges';
import ActionSummary from './ActionSummary';

function ActionCard({ action, showsStore = false }) {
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

export default memo(ActionCard);
