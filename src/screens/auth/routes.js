import PrivacyScreen from '../settings/PrivacyScreen';
import AccountSwitcherScreen from './AccountSwitcherScreen';
import AddAccountScreen from './AddAccountScreen';
import ForgotPasswordScreen from './ForgotPasswordScreen';
import LockScreen from './LockScreen';
import RequiredPinScreen from './RequiredPinScreen';
import ResetPasswordScreen from './ResetPasswordScreen';
import SignInAgainScreen from './SignInAgainScreen';
import SignInCodeScreen from './SignInCodeScreen';
import SignInScreen from './SignInScreen';
import SignUpScreen from './SignUpScreen';
import UnlockScreen from './UnlockScreen';

// These read no session, so they work with and without an open account.
const COMMON_ROUTES = [
  { name: 'Unlock', component: UnlockScreen },
  { name: 'ForgotPassword', component: ForgotPasswordScreen },
  { name: 'ResetPassword', component: ResetPasswordScreen },
  { name: 'Privacy', component: PrivacyScreen },
];

export const signedOutRoutes = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignInCode', component: SignInCodeScreen },
  { name: 'SignUp', component: SignUpScreen },
  ...COMMON_ROUTES,
];

export const lockedRoutes = [{ name: 'Lock', component: LockScreen }, ...signedOutRoutes];

export const requiredPinRoutes = [{ name: 'RequiredPin', component: RequiredPinScreen }];

export const accountRoutes = [
  {
    name: 'AccountSwitcher',
    component: AccountSwitcherScreen,
    menu: { section: 'account', icon: 'account-switch-outline', labelKey: 'auth.accounts.title' },
  },
  { name: 'AddAccount', component: AddAccountScreen },
  { name: 'SignInAgain', component: SignInAgainScreen },
  ...COMMON_ROUTES,
];
