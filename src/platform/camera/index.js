import { Camera } from 'expo-camera';
import resolvePermission from '../permissions';
import Viewfinder from './Viewfinder';

export default {
  requestPermission: () => resolvePermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  Viewfinder,
};
