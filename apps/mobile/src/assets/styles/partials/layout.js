import {StyleSheet} from 'react-native';
import {SPACE} from '../variables';

export default StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  tight: {gap: SPACE.xs},
  stack: {gap: SPACE.sm},
  loose: {gap: SPACE.md},
  padded: {padding: SPACE.md},
  centered: {alignItems: 'center', justifyContent: 'center'},
});
