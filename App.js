import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import DialogProvider from "./src/components/DialogProvider";
import TapGuardProvider from "./src/components/TapGuardProvider";
import ToastHost from "./src/components/ToastHost";
import { FontScaleContext } from "./src/hooks/app/useFontScale";
import RootNavigator from "./src/navigators/RootNavigator";
import { createAppStore } from "./src/redux/store";

SplashScreen.preventAutoHideAsync();

export default function App() {
  const [store] = useState(createAppStore);
  const { fontScale } = useWindowDimensions();

  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <FontScaleContext value={fontScale}>
          <TapGuardProvider>
            <DialogProvider>
              <ToastHost>
                <RootNavigator />
              </ToastHost>
            </DialogProvider>
          </TapGuardProvider>
        </FontScaleContext>
      </SafeAreaProvider>
    </Provider>
  );
}
