import { Pressable } from 'react-native';

import { stateStyles } from '../theme';

/** A Pressable that has a role and dims while pressed. */
export default function Touchable({ role = 'button', style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && stateStyles.pressed]}
      {...pressableProps}
    />
  );
}
