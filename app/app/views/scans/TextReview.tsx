import { markDoubtful } from '@medq/core';
import { Card } from '@/app/components/cards/Card';
import { Input } from '@/app/components/inputs/Input';
import { Text } from '@/app/components/text/Text';

interface TextReviewProps {
  label: string;
  text: string;
  doubtful: readonly string[];
  error?: string;
  onChange: (text: string) => void;
}

const EDITOR_HEIGHT = 280;

/** The text to edit. A text box cannot mark words, so the lines with doubtful ones are shown under it. */
export function TextReview({ label, text, doubtful, error, onChange }: TextReviewProps) {
  const lines = text
    .split('\n')
    .map((line) => markDoubtful(line, doubtful))
    .filter((runs) => runs.some(({ isDoubtful }) => isDoubtful));

  return (
    <>
      <Input
        label={label}
        hint="Compare it with the paper, above all the numbers, and correct any slip."
        error={error}
        value={text}
        onChange={onChange}
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        style={{ height: EDITOR_HEIGHT }}
      />
      {lines.length > 0 && (
        <Card>
          <Text variant="strong" tone="moderate">
            The marked words may have been misread
          </Text>
          {lines.map((runs, line) => (
            <Text key={line}>
              {runs.map(({ text: words, isDoubtful }, run) =>
                isDoubtful ? (
                  <Text key={run} variant="strong" tone="moderate" className="bg-moderate-fill underline">
                    {words}
                  </Text>
                ) : (
                  words
                ),
              )}
            </Text>
          ))}
        </Card>
      )}
    </>
  );
}
