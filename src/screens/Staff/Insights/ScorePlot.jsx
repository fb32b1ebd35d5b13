import { area, curveMonotoneX, line } from "d3-shape";
import Svg, { Circle, Line, Path } from "react-native-svg";
import { useTheme } from "@hooks/useTheme";

const MARKER_RADIUS = 4.5;

/**
 * Draws `points`, the intervals of `series` that have a score.
 * `axisScores` descend, and each has its grid line in the middle of an equal share of `height`.
 */
const ScorePlot = ({ series, points, axisScores, width, height }) => {
  const { colors } = useTheme();
  const maxScore = axisScores[0];
  const minScore = axisScores[axisScores.length - 1];
  const top = height / axisScores.length / 2;
  const bottom = height - top;
  const intervalWidth = (width - 2 * MARKER_RADIUS) / (series.length - 1);

  const getScoreY = (score) =>
    top + ((bottom - top) * (maxScore - score)) / (maxScore - minScore);
  const getPointX = (point) =>
    MARKER_RADIUS + intervalWidth * series.indexOf(point);
  const getPointY = (point) => getScoreY(point.averageScore);
  const lastPoint = points[points.length - 1];

  return (
    <Svg width={width} height={height}>
      <Path
        d={area(getPointX, bottom, getPointY).curve(curveMonotoneX)(points)}
        fill={colors.accent}
        fillOpacity={0.5}
      />
      {axisScores.map((score) => (
        <Line
          key={score}
          x1={0}
          x2={width}
          y1={getScoreY(score)}
          y2={getScoreY(score)}
          stroke={colors.border}
        />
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
        r={MARKER_RADIUS}
        fill={colors.info}
      />
    </Svg>
  );
};

export default ScorePlot;
