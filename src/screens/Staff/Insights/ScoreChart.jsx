import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { area, curveMonotoneX, line } from "d3-shape";
import range from "lodash/range";
import { useTranslation } from "react-i18next";
import Svg, { Circle, G, Line, Path, Text } from "react-native-svg";
import fonts from "@assets/fonts";
import { useTheme } from "@hooks/useTheme";
import { MAX_SCORE } from "@screens/common/Feedback/scorePresentation";
import { formatShortDate } from "@utils/dates";
import { joinDetails } from "@utils/text";
import { formatScore } from "./figureFormats";

const HEIGHT = 124;
const MARGINS = { top: 8, right: 6, bottom: 26, left: 30 };

/** The axis starts at 3.5, which shows small changes, unless a score is lower. */
function listAxisScores(lowestScore) {
  return lowestScore >= 3.5
    ? [3.5, 4, 4.5, MAX_SCORE]
    : range(Math.floor(lowestScore), MAX_SCORE + 1);
}

const ChartDrawing = ({ series, points, width }) => {
  const { colors } = useTheme();
  const axisScores = listAxisScores(
    Math.min(...points.map((point) => point.averageScore)),
  );
  const { left, top } = MARGINS;
  const right = width - MARGINS.right;
  const bottom = HEIGHT - MARGINS.bottom;

  const getScoreY = (score) =>
    top + ((bottom - top) * (MAX_SCORE - score)) / (MAX_SCORE - axisScores[0]);
  const getPointX = (point) =>
    left + ((right - left) * series.indexOf(point)) / (series.length - 1);
  const getPointY = (point) => getScoreY(point.averageScore);

  const lastPoint = points[points.length - 1];
  const labelProps = {
    fontFamily: fonts.regular,
    fontSize: 12,
    fill: colors.textSecondary,
  };

  return (
    <Svg width={width} height={HEIGHT}>
      <Path
        d={area(getPointX, bottom, getPointY).curve(curveMonotoneX)(points)}
        fill={colors.accent}
        fillOpacity={0.5}
      />
      {axisScores.map((score) => (
        <G key={score}>
          <Line
            x1={left}
            x2={right}
            y1={getScoreY(score)}
            y2={getScoreY(score)}
            stroke={colors.border}
          />
          <Text x={0} y={getScoreY(score) + 4} {...labelProps}>
            {formatScore(score)}
          </Text>
        </G>
      ))}
      <Path
        d={line(getPointX, getPointY).curve(curveMonotoneX)(points)}
        fill="none"
        stroke={colors.info}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Circle
        cx={getPointX(lastPoint)}
        cy={getPointY(lastPoint)}
        r={4.5}
        fill={colors.info}
      />
      <Text x={left} y={HEIGHT - 4} {...labelProps}>
        {formatShortDate(series[0].startDate)}
      </Text>
      <Text x={right} y={HEIGHT - 4} textAnchor="end" {...labelProps}>
        {formatShortDate(series[series.length - 1].endDate)}
      </Text>
    </Svg>
  );
};

/** `series` needs at least one interval with a score. The line skips the intervals without one. */
const ScoreChart = ({ series }) => {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const points = series.filter((point) => point.averageScore !== null);
  const values = joinDetails(
    points.map(
      (point) =>
        `${formatShortDate(point.endDate)}: ${formatScore(point.averageScore)}`,
    ),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t("insights.chartLabel", { values })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <ChartDrawing series={series} points={points} width={width} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});

export default ScoreChart;
