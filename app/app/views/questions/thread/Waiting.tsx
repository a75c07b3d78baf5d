import { COMPLEXITY_REASON_TEXT, type ComplexityReason, type ListedThread } from '@medq/core';
import { Card } from '@/app/components/cards/Card';
import { Fact } from '@/app/components/text/Fact';
import { Text } from '@/app/components/text/Text';
import { shownTime } from '@/app/times';
import { Moment } from './Moment';

export function Reasons({ reasons }: { reasons: ComplexityReason[] }) {
  return (
    <Fact label="Why it went to a pharmacist">
      {reasons.map((reason) => COMPLEXITY_REASON_TEXT[reason]).join('\n')}
    </Fact>
  );
}

/** The timeline's next stop: why a pharmacist has the question, and when to expect them. */
export function Waiting({ thread: { notices, dueAt, reasons, emergency } }: { thread: ListedThread }) {
  // The server leaves this notice out when nobody can reply, and for an emergency. No time is promised then either.
  const promise = notices.find(({ code }) => code === 'due');
  return (
    <Moment title="Waiting for a pharmacist" when="coming">
      <Card>
        {promise && <Text>{promise.text}</Text>}
        {promise && dueAt && <Fact label="Reply due">{shownTime(dueAt)}</Fact>}
        {emergency ? <Text>Do not wait for a reply here. Call now.</Text> : <Reasons reasons={reasons} />}
      </Card>
    </Moment>
  );
}
