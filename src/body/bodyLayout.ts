import type { FaceLayout } from '../controls';

export type Size = { width: number; height: number };

/** All lengths are in points before `scale` is applied. */
export type BodyLayout = Size & {
  /** Above 1 on a tablet, and below 1 when the window is smaller than the smallest design. */
  scale: number;
  /** The thickness of the wooden side boards and end boards. */
  frameX: number;
  frameY: number;
  panelPadding: number;
  headerGap: number;
  transportHeight: number;
  /** Distance from the top of the panel to the content area. */
  contentTop: number;
  content: FaceLayout;
};

export const HEADER_HEIGHT = 16;
export const PANEL_RADIUS = 10;

const WINDOW_MARGIN = 3;
const MIN_SIZE = { width: 354, height: 604 };
const MAX_SIZE = { width: 440, height: 880 };
const MIN_FULL_HEIGHT = 735;
const MIN_FULL_WIDTH = 380;

const FULL_SPACING = { frameY: 27, headerGap: 9, transportHeight: 54, contentGap: 15 };
const SHORT_SPACING = { frameY: 22, headerGap: 5, transportHeight: 46, contentGap: 10 };

function getScale(width: number, height: number): number {
  const shrinkage = Math.min(width / MIN_SIZE.width, height / MIN_SIZE.height);
  const growth = Math.min(width / MAX_SIZE.width, height / MAX_SIZE.height);
  return shrinkage < 1 ? shrinkage : Math.max(1, growth);
}

/** Fits the box into `safeArea`, in which it is centered. */
export function getBodyLayout(safeArea: Size): BodyLayout {
  const availableWidth = safeArea.width - 2 * WINDOW_MARGIN;
  const availableHeight = safeArea.height - 2 * WINDOW_MARGIN;
  const scale = getScale(availableWidth, availableHeight);
  const width = Math.min(MAX_SIZE.width, Math.round(availableWidth / scale));
  const height = Math.min(MAX_SIZE.height, Math.round(availableHeight / scale));

  const isShort = height < MIN_FULL_HEIGHT;
  const { contentGap, ...spacing } = isShort ? SHORT_SPACING : FULL_SPACING;
  const [frameX, panelPadding] = width < MIN_FULL_WIDTH ? [21, 10] : [24, 13];
  const contentTop =
    panelPadding - 1 + HEADER_HEIGHT + spacing.headerGap + spacing.transportHeight + contentGap;
  const content = {
    width: width - 2 * (frameX + panelPadding),
    height: height - 2 * spacing.frameY - contentTop - panelPadding - 1,
    isShort,
  };
  return { width, height, scale, frameX, panelPadding, contentTop, content, ...spacing };
}
