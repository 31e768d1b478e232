import { AppState } from 'react-native';

export default {
  subscribe(listener) {
    let wasForeground = true;
    function handleChange(status) {
      // iOS reports `inactive` while a permission prompt or Control Centre covers the app.
      const isForeground = status !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    }

    handleChange(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleChange);
    return () => subscription.remove();
  },
};
