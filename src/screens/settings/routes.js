import ChangeEmailScreen from './ChangeEmailScreen';
import ChangeNameScreen from './ChangeNameScreen';
import ChangePasswordScreen from './ChangePasswordScreen';
import ChangePinScreen from './ChangePinScreen';
import ConfirmEmailScreen from './ConfirmEmailScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import DeleteCompanyScreen from './DeleteCompanyScreen';
import SettingsScreen from './SettingsScreen';

export default [
  {
    name: 'Settings',
    component: SettingsScreen,
    menu: { section: 'account', icon: 'cog-outline', labelKey: 'settings.title' },
  },
  { name: 'ChangeEmail', component: ChangeEmailScreen },
  { name: 'ChangeName', component: ChangeNameScreen },
  { name: 'ConfirmEmail', component: ConfirmEmailScreen },
  { name: 'ChangePassword', component: ChangePasswordScreen },
  { name: 'ChangePin', component: ChangePinScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'DeleteCompany', component: DeleteCompanyScreen },
];
