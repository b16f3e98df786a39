import {LinearGradient} from 'expo-linear-gradient';
import {StatusBar} from 'expo-status-bar';
import {type ReactNode, useEffect} from 'react';
import {Keyboard, StyleSheet} from 'react-native';

import {useSession} from '../../../../contexts/SessionContext';
import {useBackButton} from '../../../../hooks/useBackButton';
import {useColors} from '../../../../theme/useColors';

interface CallBackdropProps {
  children: ReactNode;
}

/** Dark in both themes, as a phone's own call screen is. */
export function CallBackdrop({children}: CallBackdropProps): ReactNode {
  const {callTop, callBottom} = useColors();
  useBackButton(useSession().calls.minimise);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <LinearGradient
      colors={[callTop, callBottom]}
      locations={[0, 0.7]}
      style={StyleSheet.absoluteFill}>
      <StatusBar style="light" />
      {children}
    </LinearGradient>
  );
}
