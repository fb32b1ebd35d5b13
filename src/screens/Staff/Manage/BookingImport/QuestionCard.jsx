import AppText from "@components/AppText";
import Button from "@components/Button";
import Card from "@components/Card";
import Column from "@components/Column";
import { useAnnouncement } from "@hooks/useAnnouncement";

/** Asks which reading of an ambiguous file is right. Each of `options` is `{ value, title }`. */
const QuestionCard = ({ question, message, options, onAnswer, children }) => {
  useAnnouncement(question);

  return (
    <Card tone="info">
      <Column gap="xs">
        <AppText variant="heading">{question}</AppText>
        <AppText variant="small" color="textSecondary">
          {message}
        </AppText>
      </Column>
      {options.map(({ value, title }) => (
        <Button
          key={value}
          title={title}
          variant="secondary"
          requiresConnection
          onPress={() => onAnswer(value)}
        />
      ))}
      {children}
    </Card>
  );
};

export default QuestionCard;
