import { Text } from '@/app/components/text/Text';

/** Where on the paper something came from. The words are left out where they already stand above it. */
export const SourceLine = ({ line, source }: { line: number; source?: string }) => (
  <Text variant="caption" tone="muted">
    Line {line}
    {source ? `: ${source}` : ''}
  </Text>
);
