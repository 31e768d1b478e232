/** Returns the expo-image source of the API's `path`, with the session's token. It changes no state. */
export default function getImageSource(path) {
  return (dispatch, getState, { api }) => api.getImageSource(path);
}
