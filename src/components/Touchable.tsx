import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'disabled'
> {
  style?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
}

const PRESSED_STYLE = {opacity: 0.65};
const DISABLED_STYLE = {opacity: 0.4};

/** The base of every control: a button by default, with the pressed and disabled looks. */
export function Touchable({
  style,
  isDisabled = false,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({pressed}) => [
        style,
        pressed && PRESSED_STYLE,
        isDisabled && DISABLED_STYLE,
      ]}
      {...pressableProps}
    />
  );
}
