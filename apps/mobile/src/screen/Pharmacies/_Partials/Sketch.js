import {formatDistance, offsetKm} from '@telehealth/rules/geo';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Text as SvgText} from 'react-native-svg';
import {useColors} from '../../../assets/styles/theme';
import {FONT, FONT_SIZE} from '../../../assets/styles/variables';

const MARGIN = 28;
const PIN_RADIUS = 12;
// Shows the member even under the nearest pharmacy's pin.
const HALO_RADIUS = 16;
const LEAST_SPAN_KM = 0.5;
const SCALES_KM = [500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1];

// One scale both ways, with north up and every position of `frame` in view.
const project = (frame, {width, height}) => {
  const offsets = frame.map((position) => offsetKm(frame[0], position));
  const [across, up] = ['east', 'north'].map((axis) => {
    const values = offsets.map((offset) => offset[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return {
      middle: (least + most) / 2,
      span: Math.max(most - least, LEAST_SPAN_KM),
    };
  });
  const perKm = Math.min(
    (width - 2 * MARGIN) / across.span,
    (height - 2 * MARGIN) / up.span,
  );
  const place = (position) => {
    const {east, north} = offsetKm(frame[0], position);
    return `translate(${width / 2 + (east - across.middle) * perKm} ${height / 2 - (north - up.middle) * perKm})`;
  };
  return {perKm, place};
};

const Label = (props) => (
  <SvgText
    fontFamily={FONT.bold}
    fontSize={FONT_SIZE.sm}
    textAnchor="middle"
    {...props}
  />
);

const Drawing = ({pins, frame, member, size}) => {
  const {t, i18n} = useTranslation();
  const colors = useColors();
  const {perKm, place} = project(frame, size);
  const scaleKm =
    SCALES_KM.find((km) => km * perKm <= size.width / 4) ??
    SCALES_KM[SCALES_KM.length - 1];
  return (
    <Svg {...size}>
      {member && (
        <G transform={place(member)}>
          {[1, 2, 3, 4].map((ring) => (
            <Circle
              key={ring}
              r={ring * scaleKm * perKm}
              fill="none"
              stroke={colors.tint}
            />
          ))}
          <Circle r={HALO_RADIUS} fill={colors.heading} opacity={0.2} />
          <Circle
            r={6}
            fill={colors.heading}
            stroke={colors.ground}
            strokeWidth={2}
          />
        </G>
      )}
      {[...pins].reverse().map((pin) => (
        <G key={pin.id} transform={place(pin)}>
          <Circle
            r={pin.number ? PIN_RADIUS : 4}
            fill={colors.brand}
            stroke={colors.white}
            strokeWidth={1.5}
          />
          <Label y={5} fill={colors.onBrand}>
            {pin.number}
          </Label>
        </G>
      ))}
      {member && (
        <G transform={place(member)}>
          <Label
            x={-HALO_RADIUS - 2}
            y={5}
            textAnchor="end"
            fill={colors.heading}>
            {t('pharmacies.you')}
          </Label>
        </G>
      )}
      <Path
        d={`M10 ${size.height - 14}v5h${scaleKm * perKm}v-5`}
        fill="none"
        stroke={colors.muted}
        strokeWidth={1.5}
      />
      <Label x={15} y={size.height - 15} textAnchor="start" fill={colors.muted}>
        {formatDistance(scaleKm, i18n.language)}
      </Label>
      <Path d={`M${size.width - 16} 8l5 12h-10z`} fill={colors.muted} />
      <Label x={size.width - 16} y={35} fill={colors.muted}>
        N
      </Label>
    </Svg>
  );
};

// The pharmacies' positions, for a device with no street map.
const Sketch = ({label, style, ...props}) => {
  const [size, setSize] = useState(null);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({nativeEvent: {layout}}) =>
        setSize({width: layout.width, height: layout.height})
      }
      style={style}>
      {size?.width > 2 * MARGIN && <Drawing size={size} {...props} />}
    </View>
  );
};

export default Sketch;
