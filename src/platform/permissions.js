/** Returns `'granted'`, `'denied'` or `'blocked'`, given an Expo module's pair of permission functions. */
export default async function resolvePermission(getPermission, requestPermission) {
  // On Android a request pauses the activity even when it shows no prompt.
  if ((await getPermission()).granted) return 'granted';

  const { granted, canAskAgain } = await requestPermission();
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}
