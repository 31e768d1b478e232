import CreateCompanyScreen from './CreateCompanyScreen';
import CreateStoreScreen from './CreateStoreScreen';
import JoinCompanyScreen from './JoinCompanyScreen';
import StorePickerScreen from './StorePickerScreen';

export default [
  { name: 'StorePicker', component: StorePickerScreen },
  { name: 'JoinCompany', component: JoinCompanyScreen },
  { name: 'CreateCompany', component: CreateCompanyScreen },
  { name: 'CreateStore', component: CreateStoreScreen },
];
