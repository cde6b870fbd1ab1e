import { useEffect, useMemo, useRef, useState } from 'react';
import type { AccessibilityActionEvent, ViewProps } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { clampToUnit } from '../domain/limits';
import { useControlHost } from './ControlHost';
import {
  convertPositionToValue,
  convertValueToPosition,
  formatValueWithUnit,
  getAdjacentValue,
  getDragGain,
  type Parameter,
} from './parameter';
import { useStableCallback } from './useStableCallback';

export type AdjustableProps = {
  /** The accessible name. */
  label: string;
  parameter: Parameter;
  value: number;
  /** Every new value: during a drag, and once for a typed, reset or screen reader change. */
  onChange?: (value: number) => void;
  /** Once after the last `onChange` of a gesture. The control then shows `value` again. */
  onChangeEnd?: (value: number) => void;
  disabledReason?: string | null;
};

type Adjustable = {
  /** The dragged value during a drag; otherwise the `value` prop. */
  displayedValue: number;
  isDragging: boolean;
  position: number;
  gesture: ComposedGesture;
  /** For a `FocusableView`. */
  accessibilityProps: ViewProps;
  requestTypedValue: () => void;
};

type Drag = { position: number; value: number; hasChanged: boolean };
type DragEvent = { changeX: number; changeY: number; velocityX: number; velocityY: number };

const DRAG_ACTIVATION_DISTANCE = 3;
const DOUBLE_TAP_MAX_DISTANCE = 12;
const ACCESSIBILITY_ACTIONS = [
  { name: 'increment' },
  { name: 'decrement' },
  { name: 'type', label: 'Type a value' },
  { name: 'reset', label: 'Reset' },
];

/** The behavior of knobs and faders. A fast drag of `travel` points covers the whole range. */
export function useAdjustable(props: AdjustableProps, travel: number): Adjustable {
  const { label, parameter, value, onChange, onChangeEnd, disabledReason } = props;
  const host = useControlHost();
  const dragRef = useRef<Drag | null>(null);
  const [draggedValue, setDraggedValue] = useState<number | null>(null);

  const commitValue = useStableCallback((newValue: number) => {
    if (disabledReason) return host.showDisabledReason(disabledReason);
    if (newValue === value) return;
    onChange?.(newValue);
    onChangeEnd?.(newValue);
  });

  const resetValue = useStableCallback(() => {
    if (disabledReason) return;
    commitValue(parameter.defaultValue);
    host.playHapticTick();
  });

  const beginDrag = useStableCallback(() => {
    if (disabledReason) return host.showDisabledReason(disabledReason);
    const position = convertValueToPosition(parameter, value);
    dragRef.current = { position, value, hasChanged: false };
  });

  const updateDrag = useStableCallback((event: DragEvent) => {
    const drag = dragRef.current;
    if (drag === null || disabledReason) return;
    const gain = getDragGain(Math.hypot(event.velocityX, event.velocityY));
    const positionChange = ((event.changeX - event.changeY) * gain) / travel;
    drag.position = clampToUnit(drag.position + positionChange);
    const newValue = convertPositionToValue(parameter, drag.position);
    if (newValue === drag.value) return;
    onChange?.(newValue);
    const { defaultValue } = parameter;
    const isCrossingDefault = (drag.value - defaultValue) * (newValue - defaultValue) <= 0;
    if (isCrossingDefault && drag.value !== defaultValue) host.playHapticTick();
    dragRef.current = { position: drag.position, value: newValue, hasChanged: true };
    setDraggedValue(newValue);
  });

  const endDrag = useStableCallback(() => {
    const drag = dragRef.current;
    dragRef.current = null;
    if (drag?.hasChanged) onChangeEnd?.(drag.value);
    setDraggedValue(null);
  });

  // A gesture reports nothing after its view unmounts.
  useEffect(() => endDrag, [endDrag]);

  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .runOnJS(true)
      .withTestId(`${label} drag`)
      .minDistance(DRAG_ACTIVATION_DISTANCE)
      .onBegin(beginDrag)
      .onChange(updateDrag)
      .onFinalize(endDrag);
    const doubleTap = Gesture.Tap()
      .runOnJS(true)
      .withTestId(`${label} double tap`)
      .numberOfTaps(2)
      .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
      .onStart(resetValue);
    return Gesture.Simultaneous(drag, doubleTap);
  }, [label, beginDrag, updateDrag, endDrag, resetValue]);

  function requestTypedValue(): void {
    if (disabledReason) return host.showDisabledReason(disabledReason);
    host.requestValue({ label, parameter, value, onSubmit: commitValue });
  }

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'increment') commitValue(getAdjacentValue(parameter, value, 1));
    if (actionName === 'decrement') commitValue(getAdjacentValue(parameter, value, -1));
    if (actionName === 'reset') commitValue(parameter.defaultValue);
    if (actionName === 'type') requestTypedValue();
  }

  const displayedValue = draggedValue ?? value;
  const position = convertValueToPosition(parameter, displayedValue);
  const accessibilityProps: ViewProps = {
    accessible: true,
    'aria-label': label,
    'aria-disabled': Boolean(disabledReason),
    // The native range properties are integers, so they carry the position as a percentage.
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(position * 100),
    'aria-valuetext': formatValueWithUnit(parameter, displayedValue),
    // On iOS, role="slider" would replace this and remove the adjustable trait.
    accessibilityRole: 'adjustable',
    accessibilityHint: disabledReason ?? undefined,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: handleAction,
  };
  const isDragging = draggedValue !== null;
  return { displayedValue, isDragging, position, gesture, accessibilityProps, requestTypedValue };
}
