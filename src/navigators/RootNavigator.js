import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { COLORS } from "../assets/theme/colors";
import useLiveState from "../hooks/app/useLiveState";
import useTypeface from "../hooks/app/useTypeface";
import useFirstRoute from "../hooks/onboarding/useFirstRoute";
import ActivityScreen from "../screens/activity/ActivityScreen";
import DiagnosticsScreen from "../screens/diagnostics/DiagnosticsScreen";
import HealthScreen from "../screens/health/HealthScreen";
import HomeScreen from "../screens/home/HomeScreen";
import NotLoadedScreen from "../screens/home/NotLoadedScreen";
import OnboardingScreen from "../screens/onboarding/OnboardingScreen";
import OverrideScreen from "../screens/override/OverrideScreen";
import RingtonesScreen from "../screens/ringtones/RingtonesScreen";
import CopyDayScreen from "../screens/schedule/CopyDayScreen";
import PeriodEditorScreen from "../screens/schedule/PeriodEditorScreen";
import ScheduleScreen from "../screens/schedule/ScheduleScreen";
import SettingsScreen from "../screens/settings/SettingsScreen";
import SimPickerScreen from "../screens/sims/SimPickerScreen";

const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.page } };

const SCREENS = (
  <>
    <Stack.Screen name="Home" component={HomeScreen} />
    <Stack.Screen name="Onboarding" component={OnboardingScreen} />
    <Stack.Screen name="SimPicker" component={SimPickerScreen} />
    <Stack.Screen name="Schedule" component={ScheduleScreen} />
    <Stack.Screen name="PeriodEditor" component={PeriodEditorScreen} />
    <Stack.Screen name="Activity" component={ActivityScreen} />
    <Stack.Screen name="Ringtones" component={RingtonesScreen} />
    <Stack.Screen name="Health" component={HealthScreen} />
    <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Group screenOptions={{ presentation: "transparentModal", animation: "fade" }}>
      <Stack.Screen name="Override" component={OverrideScreen} />
      <Stack.Screen name="CopyDay" component={CopyDayScreen} />
    </Stack.Group>
  </>
);

export default function RootNavigator() {
  const { ready, obstacle, retry } = useLiveState();
  const firstRoute = useFirstRoute();
  const visible = useTypeface() && (ready || obstacle !== null);

  useEffect(() => {
    if (visible) SplashScreen.hide();
  }, [visible]);

  if (!visible) return null;
  if (obstacle) return <NotLoadedScreen obstacle={obstacle} onRetry={retry} />;
  return (
    <NavigationContainer ref={firstRoute.ref} theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator initialRouteName={firstRoute.name} screenOptions={{ headerShown: false }}>
        {SCREENS}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
