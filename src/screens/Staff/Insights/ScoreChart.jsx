import { useState } from "react";
import { StyleSheet, View } from "react-native";
import range from "lodash/range";
import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import Column from "@components/Column";
import Row from "@components/Row";
import { MAX_SCORE } from "@screens/common/Feedback/scorePresentation";
import { formatShortDate } from "@utils/dates";
import { joinDetails } from "@utils/text";
import { formatScore } from "./figureFormats";
import ScorePlot from "./ScorePlot";

/** The axis descends to 3.5, which shows small changes, unless a score is lower. */
function listAxisScores(points) {
  const lowestScore = Math.min(...points.map((point) => point.averageScore));
  return lowestScore >= 3.5
    ? [MAX_SCORE, 4.5, 4, 3.5]
    : range(Math.floor(lowestScore), MAX_SCORE + 1).reverse();
}

const formatPoint = ({ endDate, averageScore }) =>
  `${formatShortDate(endDate)}: ${formatScore(averageScore)}`;

// SVG text ignores the phone's text size, so the labels are outside the plot and set its height.
const AxisLabel = (textProps) => (
  <AppText variant="caption" color="textSecondary" {...textProps} />
);

/** `series` needs at least one interval with a score. The line skips the intervals without one. */
const ScoreChart = ({ series }) => {
  const { t } = useTranslation();
  const [plotSize, setPlotSize] = useState(null);
  const points = series.filter((point) => point.averageScore !== null);
  const axisScores = listAxisScores(points);

  return (
    <View
      accessible
      role="img"
      aria-label={t("insights.chartLabel", {
        values: joinDetails(points.map(formatPoint)),
      })}
    >
      <Row gap="sm">
        <Column style={styles.axis}>
          {axisScores.map((score) => (
            <AxisLabel key={score}>{formatScore(score)}</AxisLabel>
          ))}
        </Column>
        <View
          onLayout={({ nativeEvent }) => setPlotSize(nativeEvent.layout)}
          style={styles.plot}
        >
          {plotSize && (
            <View style={StyleSheet.absoluteFill}>
              <ScorePlot
                series={series}
                points={points}
                axisScores={axisScores}
                width={plotSize.width}
                height={plotSize.height}
              />
            </View>
          )}
        </View>
      </Row>
      <Row
        justify="space-between"
        style={[styles.dates, { width: plotSize?.width ?? "100%" }]}
      >
        <AxisLabel>{formatShortDate(series[0].startDate)}</AxisLabel>
        <AxisLabel>
          {formatShortDate(series[series.length - 1].endDate)}
        </AxisLabel>
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  axis: { minHeight: 116, justifyContent: "space-around" },
  plot: { flex: 1, alignSelf: "stretch" },
  dates: { alignSelf: "flex-end" },
});

export default ScoreChart;
