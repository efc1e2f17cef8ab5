import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ComponentType, useMemo } from "react";
import { ScreenBoundary } from "@/app/ScreenBoundary";
import { useAppTheme } from "@/context/useAppTheme";
import { navigationRef } from "@/navigation/navigate";

interface ScreenStackProps {
  screens: Record<string, ComponentType<never>>;
  first: string;
  firstParams?: object;
}

const Stack = createNativeStackNavigator();

export const ScreenStack = ({
  screens,
  first,
  firstParams,
}: ScreenStackProps) => {
  const { dark, colors } = useAppTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [dark, colors],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      initialState={{ routes: [{ name: first, params: firstParams }] }}
    >
      <Stack.Navigator
        // From iOS 26, a drag to the right anywhere would go back, on a crop handle or a slider too.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenLayout={({ children }) => (
          <ScreenBoundary>{children}</ScreenBoundary>
        )}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
