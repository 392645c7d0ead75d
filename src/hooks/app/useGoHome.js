import { useNavigation } from "@react-navigation/native";

/**
 * Returns a function that makes Home the only screen in the stack. That also removes onboarding
 * from under it.
 */
export default function useGoHome() {
  const navigation = useNavigation();
  return () => {
    const [first] = navigation.getState().routes;
    navigation.reset({ routes: [first.name === "Home" ? first : { name: "Home" }] });
  };
}
