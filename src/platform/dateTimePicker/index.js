import { Platform } from 'react-native';
import AndroidPicker from './AndroidPicker';
import IosPicker from './IosPicker';

export default { Picker: Platform.select({ android: AndroidPicker, ios: IosPicker }) };
