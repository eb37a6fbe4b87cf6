import offline from './offline.json';
import start from './start.json';

export const helpPages = {
  offline,
  start,
};
