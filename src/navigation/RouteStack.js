import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useTheme } from '../theme';

const Stack = createStackNavigator();
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** A stack of `routes` that starts on the first one. `children` render beside it once they can navigate. */
export default function RouteStack({ routes, onScreenChange, children }) {
  const { colors, colorScheme } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const theme = { ...DefaultTheme, dark: colorScheme === 'dark', colors: { ...DefaultTheme.colors, ...colors } };

  function handleReady() {
    setIsReady(true);
    onScreenChange?.();
  }

  return (
    <NavigationContainer theme={theme} onReady={handleReady} onStateChange={onScreenChange}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {routes.map(({ name, component, navigationKey, layout }) => (
          <Stack.Screen key={name} name={name} component={component} navigationKey={navigationKey} layout={layout} />
        ))}
      </Stack.Navigator>
      {isReady && children}
    </NavigationContainer>
  );
}
