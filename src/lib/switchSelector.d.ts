// react-native-switch-selector ships no types. These are the props that the app uses.
declare module 'react-native-switch-selector' {
  import type { ComponentType } from 'react';
  import type { TextStyle, TouchableOpacityProps } from 'react-native';

  interface SwitchSelectorProps {
    options: { label: string; value: number; accessibilityLabel: string }[];
    initial: number;
    value: number;
    onPress: (value: number) => void;
    hasPadding: boolean;
    valuePadding: number;
    height: number;
    animationDuration: number;
    borderRadius: number;
    borderWidth: number;
    backgroundColor: string;
    buttonColor: string;
    textStyle: TextStyle;
    selectedTextStyle: TextStyle;
    touchableProps: TouchableOpacityProps;
  }

  const SwitchSelector: ComponentType<SwitchSelectorProps>;
  export default SwitchSelector;
}
