export function createFakePermission() {
  let permission = 'granted';
  return {
    requestPermission: async () => permission,
    isGranted: () => permission === 'granted',
    setPermission(value) {
      permission = value;
    },
  };
}
