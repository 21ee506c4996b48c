import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Circle,
  G,
  Line,
  Polyline,
  Text as SvgText,
} from 'react-native-svg';
import layout from '../../../assets/styles/partials/layout';
import {useColors} from '../../../assets/styles/theme';
import {FONT, FONT_SIZE} from '../../../assets/styles/variables';
import {Text} from '../../../components/Common';
import {describeReading} from '../../../utils/alarmWords';
import {formatAs} from '../../../utils/format';

const [WIDTH, HEIGHT] = [320, 200];
const PLOT = {left: 44, right: 310, top: 12, bottom: 172};

const styles = StyleSheet.create({frame: {aspectRatio: WIDTH / HEIGHT}});

const scale = (from, to, start, end) => (value) =>
  from === to
    ? (start + end) / 2
    : start + ((value - from) / (to - from)) * (end - start);

// It draws no "normal" band and colours no value: reading it is for a professional.
const PressureChart = ({doses}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const [first, last] = [doses[0], doses.at(-1)];
  const lowest = Math.min(...doses.map(({reading}) => reading.diastolic));
  const highest = Math.max(...doses.map(({reading}) => reading.systolic));
  const step = highest - lowest > 120 ? 40 : 20;
  const [floor, ceiling] = [
    Math.floor(lowest / step) * step,
    Math.ceil(highest / step) * step,
  ];
  const ticks = Array.from(
    {length: (ceiling - floor) / step + 1},
    (_, index) => floor + index * step,
  );
  const x = scale(first.dueAt, last.dueAt, PLOT.left, PLOT.right);
  const y = scale(floor, ceiling, PLOT.bottom, PLOT.top);
  const lettering = {
    fill: colors.muted,
    fontFamily: FONT.regular,
    fontSize: FONT_SIZE.sm,
  };
  const dayOf = ({wall}) => formatAs(wall.slice(0, 10), 'DD/MM');

  const series = (name, stroke, fill) => (
    <G stroke={stroke} strokeWidth={2}>
      <Polyline
        fill="none"
        points={doses
          .map(({dueAt, reading}) => `${x(dueAt)},${y(reading[name])}`)
          .join(' ')}
      />
      {doses.map(({slot, dueAt, reading}) => (
        <Circle
          key={slot}
          cx={x(dueAt)}
          cy={y(reading[name])}
          r={3}
          fill={fill}
        />
      ))}
    </G>
  );

  return (
    <View style={layout.tight}>
      <View
        accessible
        role="img"
        aria-label={t('alarmHistory.chart', {count: doses.length})}
        style={styles.frame}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {ticks.map((tick) => (
            <G key={tick}>
              <Line
                x1={PLOT.left - 8}
                x2={WIDTH}
                y1={y(tick)}
                y2={y(tick)}
                stroke={colors.line}
              />
              <SvgText
                x={PLOT.left - 14}
                y={y(tick) + 5}
                textAnchor="end"
                {...lettering}>
                {tick}
              </SvgText>
            </G>
          ))}
          {series('systolic', colors.heading, colors.heading)}
          {series('diastolic', colors.accent, colors.ground)}
          {first !== last && (
            <SvgText x={PLOT.left} y={HEIGHT - 6} {...lettering}>
              {dayOf(first)}
            </SvgText>
          )}
          <SvgText
            x={x(last.dueAt)}
            y={HEIGHT - 6}
            textAnchor={first === last ? 'middle' : 'end'}
            {...lettering}>
            {dayOf(last)}
          </SvgText>
        </Svg>
      </View>
      <Text variant="caption">{t('alarmHistory.chartKey')}</Text>
      <Text variant="large">
        {t('alarmHistory.lastReading', {
          date: dayOf(last),
          reading: describeReading(last.reading),
        })}
      </Text>
    </View>
  );
};

export default PressureChart;
