export const PHONE_VIEWPORT = { width: 360, height: 760 };
export const WIDE_VIEWPORT = { width: 1280, height: 800 };
