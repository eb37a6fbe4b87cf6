// A phone runs one instance of the app, so that instance always holds the lock.
import type { RequestTabLock } from './tabLock.types';

export const requestTabLock: RequestTabLock = (onChange) => {
  void onChange(true);
  return { takeOver: () => onChange(true) };
};
