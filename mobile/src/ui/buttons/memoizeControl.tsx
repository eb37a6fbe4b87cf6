// `memo` for a control whose callers pass a new `onPress` on every render.
import { type ComponentType, memo } from 'react';

import { useStableCallback } from '@/hooks/useStableCallback';

export function memoizeControl<Props extends { onPress: () => void }>(
  Control: ComponentType<Props>
): ComponentType<Props> {
  const MemoizedControl: ComponentType<Props> = memo(Control);
  return function StableControl(props) {
    const onPress = useStableCallback(props.onPress);
    return <MemoizedControl {...props} onPress={onPress} />;
  };
}
