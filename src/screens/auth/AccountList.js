import { sortByName } from '@prumo/domain/input';
import { useNavigation } from '@react-navigation/native';
import { useDeviceSelector } from '../../hooks/useDevice';
import useRuntime from '../../hooks/useRuntime';
import AccountCard from './AccountCard';

export default function AccountList() {
  const navigation = useNavigation();
  const { sessions } = useRuntime();
  const accounts = useDeviceSelector((state) => state.accounts);
  const activeUserId = useDeviceSelector((state) => state.activeUserId);

  function openAccount({ userId, name, email }) {
    if (userId === activeUserId) navigation.goBack();
    else navigation.navigate('Unlock', { userId, name, email });
  }

  // An account has no session while a sign-in replaces it.
  return sortByName(accounts.filter(({ userId }) => sessions.has(userId))).map((account) => (
    <AccountCard
      key={account.userId}
      account={account}
      reduxStore={sessions.get(account.userId).reduxStore}
      isActive={account.userId === activeUserId}
      onPress={() => openAccount(account)}
    />
  ));
}
