/** The movements other than a receipt that a member can enter by hand. */
export const MOVEMENT_ACTIONS = [
  { type: 'issue', icon: 'upload' },
  { type: 'waste', icon: 'trash' },
  { type: 'adjust', icon: 'sliders' },
] as const;
