// The surface, text colour and default icon of each status.
export const STATUS_STYLES = {
  neutral: { surface: 'well', color: 'secondary', icon: 'circle' },
  info: { surface: 'tealTint', color: 'teal', icon: 'info' },
  success: { surface: 'tealTint', color: 'teal', icon: 'check' },
  warning: { surface: 'yellowTint', color: 'yellow', icon: 'alert-circle' },
  error: { surface: 'redTint', color: 'red', icon: 'alert-triangle' },
  reversed: { surface: 'plumTint', color: 'plum', icon: 'corner-up-left' },
} as const;

export type Status = keyof typeof STATUS_STYLES;
