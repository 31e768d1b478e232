import SignInScreen from './SignInScreen';

export const signedOutRoutes = [{ name: 'SignIn', component: SignInScreen }];

export const accountRoutes = [];
