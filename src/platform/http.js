import { fetch } from 'expo/fetch';

// expo/fetch encodes an expo-file-system File as a FormData part, and rejects React Native's `{uri}` parts.
export default { fetch, createFormData: () => new FormData() };
