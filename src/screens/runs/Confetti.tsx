import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useReducedMotion } from 'react-native-reanimated';

import { confettiColors } from '../../theme/colors';

/** Plays once and then unmounts its pieces, which are costly while mounted. */
export function Confetti(): ReactNode {
  const { width } = useWindowDimensions();
  const reducesMotion = useReducedMotion();
  const [hasFinished, setHasFinished] = useState(false);
  if (reducesMotion || hasFinished) return null;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ConfettiCannon
        count={60}
        origin={{ x: width / 2, y: 0 }}
        colors={confettiColors}
        fadeOut
        onAnimationEnd={() => setHasFinished(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
});
