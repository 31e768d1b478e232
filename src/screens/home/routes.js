import UnsentItemsScreen from './UnsentItemsScreen';

export default [{ name: 'UnsentItems', component: UnsentItemsScreen }];
