import StorePickerScreen from './StorePickerScreen';

export default [{ name: 'StorePicker', component: StorePickerScreen }];
