import { useNavigation } from '@react-navigation/native';

/** Returns `showTab(name)`. It does nothing if the user has left this screen while it was working. */
export const useShowTab = () => {
  const navigation = useNavigation();
  return screen => {
    if (navigation.isFocused()) {
      navigation.popTo('Tabs', { screen });
    }
  };
};
