import { useColorScheme } from 'react-native';
import { useDeviceSelector } from '../hooks/useDevice';
import { ThemeContext, THEMES } from '.';

export default function ThemeProvider({ children }) {
  const preference = useDeviceSelector((state) => state.preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeContext value={THEMES[preference === 'system' ? systemScheme : preference]}>{children}</ThemeContext>;
}
