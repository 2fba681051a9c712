import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, type IconName } from '~/components/Icon';
import { ListRow } from '~/components/ListRow';
import { colors, createCircleStyle, radii } from '~/theme';

interface SwitchRowProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** The whole row is the switch: the platform's own is smaller than the minimum touch target. */
export function SwitchRow({ icon, label, isOn, onChange }: SwitchRowProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <ListRow
      role="switch"
      title={label}
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      leading={<Icon name={icon} />}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
  activeTrack: { backgroundColor: colors.brand },
  thumb: createCircleStyle(THUMB_SIZE, colors.surface),
});
