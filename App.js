import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { FONT_FILES } from "./src/assets/theme/fonts";
import DialogProvider from "./src/components/DialogProvider";
import ToastHost from "./src/components/ToastHost";
import RootNavigator from "./src/navigators/RootNavigator";
import { createAppStore } from "./src/redux/store";

SplashScreen.preventAutoHideAsync();

export default function App() {
  const [store] = useState(createAppStore);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);

  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <DialogProvider>
          <RootNavigator canDraw={fontsLoaded || fontError !== null} />
          <ToastHost />
        </DialogProvider>
      </SafeAreaProvider>
    </Provider>
  );
}
