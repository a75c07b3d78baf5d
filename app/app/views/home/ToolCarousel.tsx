import type { ProfileRecord } from '@medq/core';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/app/components/buttons/Touchable';
import { Section } from '@/app/components/layout/Section';
import { Swipe } from '@/app/components/layout/Swipe';
import { Pill, type PillProps } from '@/app/components/text/Pill';
import { Text } from '@/app/components/text/Text';
import { useAppNavigation } from '@/app/hooks/navigation';
import { countOf } from '@/app/wording';
import { ToolPicture } from '@/assets/ToolPicture';
import { useCheck } from '@/data/check/use-check';
import { worstPill } from '../record/entry-pills';
import { ToolArrows } from '../tools/ToolArrows';
import { TOOLS, turned } from '../tools/tools';

/** Tall enough for any tool's words, so that what is under the carousel stays put as it turns. */
const CARD_HEIGHT = 152;

type Tool = (typeof TOOLS)[number];

function ToolCard({ tool, badge }: { tool: Tool; badge?: PillProps }) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      label={[`Open ${tool.title}`, tool.purpose, badge?.label].filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('Tool', { id: tool.id })}
      style={{ minHeight: CARD_HEIGHT }}
      className="select-none flex-row items-center gap-inset rounded-tile border border-hairline bg-card p-inset"
    >
      <View className="aspect-square w-[38%] max-w-32">
        <ToolPicture tool={tool.id} size="100%" />
      </View>
      <View className="flex-1 gap-1.5">
        <Text variant="heading" maxFontSizeMultiplier={1.5}>
          {tool.title}
        </Text>
        <Text variant="caption" tone="muted">
          {tool.purpose}
        </Text>
        {badge && <Pill {...badge} />}
      </View>
    </Touchable>
  );
}

/** With what the interaction check already has to say. It never shows an all-clear. */
function CheckCard({ tool, record }: { tool: Tool; record: ProfileRecord }) {
  const { findings, items } = useCheck(record).result;
  const worst = worstPill(findings);
  if (worst) return <ToolCard tool={tool} badge={{ ...worst, label: `${worst.label} finding` }} />;
  const count: PillProps = { label: countOf(items.length, 'medicine'), tone: 'tint' };
  return <ToolCard tool={tool} badge={items.length > 0 ? count : undefined} />;
}

function useIsAfterFirstFrame() {
  const [isAfter, setAfter] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(() => setAfter(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isAfter;
}

export function ToolCarousel({ record }: { record: ProfileRecord }) {
  // The first check builds the name index, which Home and its emergency button need not wait for.
  const mayCheck = useIsAfterFirstFrame();
  const [index, setIndex] = useState(0);
  const turn = (step: number) => setIndex(turned(index, step));
  const tool = TOOLS[index];
  if (!tool) return null;

  return (
    <Section
      title="Tools"
      action={
        <View className="-my-2 -mr-3">
          <ToolArrows index={index} onTurn={turn} />
        </View>
      }
    >
      <Swipe onTurn={turn}>
        {tool.id === 'interactions' && mayCheck ? (
          <CheckCard tool={tool} record={record} />
        ) : (
          // A new button for each tool, so that the press which began a swipe cannot open the next one.
          <ToolCard key={tool.id} tool={tool} />
        )}
      </Swipe>
      <View aria-hidden className="flex-row justify-center gap-1.5">
        {TOOLS.map(({ id }) => (
          <View
            key={id}
            className={`h-1.5 rounded-full ${id === tool.id ? 'w-5 bg-accent' : 'w-1.5 bg-hairline'}`}
          />
        ))}
      </View>
    </Section>
  );
}
