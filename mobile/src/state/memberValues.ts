// State that belongs to one member on this device and survives a restart, such as the cart.
import { useSyncExternalStore } from 'react';
import type { z } from 'zod';
import { useStore } from 'zustand';

import { getWorkspace, workspaceStore } from './workspace';
import type { ValueDefinition } from './persistedValues';

/** Call it once, at module level, with a name that is unique in the app. Values must be JSON. */
export function defineMemberValue<Value>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>
): ValueDefinition<Value> {
  return { name, schema, defaultValue };
}

export function getMemberValue<Value>(definition: ValueDefinition<Value>): Value {
  return getWorkspace().memberValues.getValue(definition);
}

export function updateMemberValue<Value>(
  definition: ValueDefinition<Value>,
  update: (current: Value) => NoInfer<Value>
): void {
  getWorkspace().memberValues.updateValue(definition, update);
}

export function useMemberValue<Value>(definition: ValueDefinition<Value>): Value {
  const memberValues = useStore(workspaceStore, () => getWorkspace().memberValues);
  return useSyncExternalStore(memberValues.subscribe, () => memberValues.getValue(definition));
}
