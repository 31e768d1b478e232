import ChangePasswordScreen from './ChangePasswordScreen';
import ChangePinScreen from './ChangePinScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import DeleteCompanyScreen from './DeleteCompanyScreen';
import SettingsScreen from './SettingsScreen';

export default [
  {
    name: 'Settings',
    component: SettingsScreen,
    menu: { section: 'account', icon: 'cog-outline', labelKey: 'settings.title' },
  },
  { name: 'ChangePassword', component: ChangePasswordScreen },
  { name: 'ChangePin', component: ChangePinScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'DeleteCompany', component: DeleteCompanyScreen },
];
