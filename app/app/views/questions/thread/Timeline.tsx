import type { Message } from '@medq/core';
import type { Reveal } from '@/app/hooks/useReveal';
import { MessageCards } from './MessageCards';
import { Moment } from './Moment';

const titleOf = ({ authorRole, parts }: Message, asker: string) =>
  ({
    user: `${asker} followed up`,
    pharmacist: 'Pharmacist’s reply',
    ai: parts?.type === 'emergency' ? 'Emergency advice' : 'The app’s answer',
  })[authorRole];

interface TimelineProps {
  /** Those after the question. */
  messages: Message[];
  /** What the reader calls the one who asked. */
  asker: string;
  /** Brings the last message into view. */
  reveal?: Reveal;
}

export function Timeline({ messages, asker, reveal }: TimelineProps) {
  return messages.map((message) => {
    const isLast = message === messages.at(-1);
    return (
      <Moment
        key={message.id}
        title={titleOf(message, asker)}
        time={message.createdAt}
        when={isLast ? 'current' : 'past'}
        onLayout={isLast ? reveal?.(message.id) : undefined}
      >
        <MessageCards message={message} />
      </Moment>
    );
  });
}
