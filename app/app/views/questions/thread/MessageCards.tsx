import type { Citation, Message, MessageParts, Signature } from '@medq/core';
import { View } from 'react-native';
import { Award, HelpCircle } from 'react-native-feather';
import { Card, Rail } from '@/app/components/cards/Card';
import { Notice } from '@/app/components/feedback/Notice';
import { CitationCard } from '@/app/components/findings/CitationCard';
import { FindingList } from '@/app/components/findings/FindingCard';
import { Icon } from '@/app/components/text/Icon';
import { Text } from '@/app/components/text/Text';

function Paragraphs({ text }: { text: string }) {
  return text.split(/\n{2,}/).map((paragraph, index) => (
    <Text key={index} selectable>
      {paragraph}
    </Text>
  ));
}

function Subheading({ children }: { children: string }) {
  return (
    <Text variant="heading" heading={3} className="pt-1.5">
      {children}
    </Text>
  );
}

function Sources({ citations, answer }: { citations: Citation[]; answer: string }) {
  if (citations.length === 0) return null;
  return (
    <>
      <Subheading>{citations.length > 1 ? 'Sources' : 'Source'}</Subheading>
      {citations.map((citation, index) => (
        <CitationCard key={index} citation={citation} answer={answer} />
      ))}
    </>
  );
}

export function SignatureBlock({ signature }: { signature: Signature }) {
  return (
    <View role="group" aria-label="Signature" className="pt-1.5">
      <Rail>
        <View className="flex-row items-center gap-item">
          <View className="flex-1">
            <Text variant="strong">{`${signature.name}, ${signature.credentials}`}</Text>
            <Text
              variant="caption"
              tone="muted"
            >{`License ${signature.licenseNumber} · ${signature.licenseState}`}</Text>
          </View>
          <Icon glyph={Award} color="accent" size={26} />
        </View>
      </Rail>
    </View>
  );
}

const isGap = (line: string) => line.startsWith('Not fully checked');

function Answer({
  parts: { reply, notes, forYou, findings },
}: {
  parts: Extract<MessageParts, { type: 'answer' }>;
}) {
  const lines = forYou.split('\n');
  return (
    <>
      <Card>
        <Paragraphs text={reply} />
        {notes.map((note) => (
          <Text key={note} variant="caption" tone="muted">
            {note}
          </Text>
        ))}
      </Card>
      <Subheading>For you</Subheading>
      {lines.map((line, index) =>
        isGap(line) ? (
          <Notice key={index} tone="moderate" icon={HelpCircle} message={line} />
        ) : (
          <Text key={index}>{line}</Text>
        ),
      )}
      <FindingList findings={findings} brief />
    </>
  );
}

export function MessageCards({ message: { body, parts, citations, signature } }: { message: Message }) {
  return (
    <>
      {parts?.type === 'answer' ? (
        <Answer parts={parts} />
      ) : (
        <Card current={signature !== null}>
          <Paragraphs text={body} />
          {signature && <SignatureBlock signature={signature} />}
        </Card>
      )}
      <Sources citations={citations} answer={parts?.type === 'answer' ? parts.reply : body} />
    </>
  );
}
