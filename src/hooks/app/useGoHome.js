import { useNavigation } from "@react-navigation/native";

/** Returns what goes to Home and leaves nothing over it, or under it: onboarding may be there. */
export default function useGoHome() {
  const navigation = useNavigation();
  return () => {
    const [first] = navigation.getState().routes;
    navigation.reset({ routes: [first.name === "Home" ? first : { name: "Home" }] });
  };
}
