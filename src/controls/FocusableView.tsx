import { use, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

import { FocusableContext } from './faceContext';

/** A view that takes keyboard focus. It renders without its control when that becomes hidden. */
export function FocusableView(props: ComponentProps<typeof View>): ReactElement {
  return <View {...props} tabIndex={use(FocusableContext) ? 0 : -1} />;
}
