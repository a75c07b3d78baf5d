import type { ProfileRecord } from '@medq/core';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Body } from '@/app/components/layout/Body';
import { BackButton, Frame } from '@/app/components/layout/Screen';
import { Swipe } from '@/app/components/layout/Swipe';
import { NoProfile } from '@/app/components/profile/NoProfile';
import { Text } from '@/app/components/text/Text';
import { useAppNavigation, useParams } from '@/app/hooks/navigation';
import { useActiveRecord } from '@/data/record/records';
import { PINNED_TEXT_LIMIT } from '@/style/tokens';
import type { Routes, ToolId, ToolParams } from '@/types/navigation';
import { ToolArrows } from './ToolArrows';
import { TOOLS, turned } from './tools';

const NO_PARAMS: ToolParams = {};

/** A tool that was opened stays mounted out of sight, so that a stray swipe loses nothing that was typed. */
function OpenedTools({ record, id, params }: Routes['Tool'] & { record: ProfileRecord }) {
  const [opened, setOpened] = useState<Partial<Record<ToolId, ToolParams>>>({});
  if (!opened[id] || (params && params !== opened[id])) setOpened({ ...opened, [id]: params ?? NO_PARAMS });

  return TOOLS.map(({ id: toolId, Component }) => {
    const toolParams = opened[toolId];
    return (
      toolParams && (
        <View
          key={`${toolId}/${toolParams.medicine}`}
          style={{ flex: 1, display: toolId === id ? 'flex' : 'none' }}
        >
          <Component record={record} params={toolParams} />
        </View>
      )
    );
  });
}

export function ToolScreen() {
  const navigation = useAppNavigation();
  const { id, params } = useParams<'Tool'>();
  const record = useActiveRecord();
  const index = TOOLS.findIndex((tool) => tool.id === id);
  const turn = (step: number) => {
    Keyboard.dismiss();
    navigation.setParams({ id: TOOLS[turned(index, step)]?.id, params: undefined });
  };

  return (
    <Frame>
      <View className="flex-row items-center py-item pl-item">
        <BackButton />
        <View className="flex-1">
          <Text variant="heading" tone="accent" heading={1} maxFontSizeMultiplier={PINNED_TEXT_LIMIT}>
            {TOOLS[index]?.title}
          </Text>
          {record && (
            <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={PINNED_TEXT_LIMIT}>
              For {record.name}
            </Text>
          )}
        </View>
        <ToolArrows index={index} onTurn={turn} />
      </View>
      <Swipe onTurn={turn} style={{ flex: 1 }}>
        {record ? (
          <OpenedTools key={record.id} record={record} id={id} params={params} />
        ) : (
          <Body>
            <NoProfile />
          </Body>
        )}
      </Swipe>
    </Frame>
  );
}
