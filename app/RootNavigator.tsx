import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ToastHost } from "@/components/common/ToastHost";
import { useAccessibilitySettings } from "@/context/AccessibilityContext";
import { useTheme } from "@/context/ThemeContext";
import { selectHasOpenSheet, useSheetStore } from "@/stores/sheetStore";

import type { RootStackParamList } from "./routes";
import { LibraryScreen } from "./screens/LibraryScreen";
import { ProcessingScreen } from "./screens/ProcessingScreen";
import { ResultScreen } from "./screens/ResultScreen";
import { ScannerScreen } from "./screens/ScannerScreen";
import { SettingsScreen } from "./screens/SettingsScreen";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator({ onReady }: { onReady: () => void }): ReactElement {
  const { colors, isDark, isRtl } = useTheme();
  const { isReduceMotionEnabled } = useAccessibilitySettings();
  const hasOpenSheet = useSheetStore(selectHasOpenSheet);
  // The direction follows the interface language, which is English on a phone set to Hebrew.
  const direction = isRtl ? "rtl" : "ltr";
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <View style={{ flex: 1, direction }}>
      <StatusBar style="auto" />
      <NavigationContainer theme={navigationTheme} direction={direction} onReady={onReady}>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            gestureEnabled: !hasOpenSheet,
            // iOS 26 otherwise takes any rightward drag, such as a pan of the page, as Back.
            fullScreenGestureEnabled: false,
            animation: isReduceMotionEnabled ? "none" : "default",
          }}
        >
          <Stack.Screen name="Scanner" component={ScannerScreen} />
          <Stack.Screen name="Processing" component={ProcessingScreen} />
          <Stack.Screen name="Result" component={ResultScreen} />
          <Stack.Screen name="Library" component={LibraryScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Navigator>
      </NavigationContainer>
      <ToastHost />
    </View>
  );
}
