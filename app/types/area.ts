import type { ProfileRecord } from '@medq/core';
import type { ComponentType } from 'react';
import type { Routes, TabName, ToolId, ToolParams } from './navigation';

export interface ToolProps {
  /** The active profile. A tool is mounted afresh when another is chosen. */
  record: ProfileRecord;
  params: ToolParams;
}

/** What one folder of `views` adds to the app. */
export interface Area {
  screens?: Partial<Record<keyof Routes, ComponentType>>;
  tabs?: Partial<Record<TabName, ComponentType>>;
  /** A tool draws a `Body`; the tool screen gives it the header. */
  tools?: Partial<Record<ToolId, ComponentType<ToolProps>>>;
  /** Shown on Home, under the tools. */
  HomeSection?: ComponentType<{ record: ProfileRecord }>;
  /** Mounted for as long as someone is signed in, for live connections and prefetching. */
  Background?: ComponentType;
}
