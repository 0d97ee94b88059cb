import type { ToolName } from '../state';
import { openingTool } from './openingTool';
import { roomTool } from './roomTool';
import { selectTool } from './selectTool';
import type { Tool } from './tool';
import { wallTool } from './wallTool';

export type { Drag } from './tool';

export const TOOLS: Record<ToolName, Tool> = {
  wall: wallTool,
  room: roomTool,
  door: openingTool('door'),
  window: openingTool('window'),
  select: selectTool,
};
