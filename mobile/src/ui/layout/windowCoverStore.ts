// Whether a phone's WindowCover is mounted. In a browser the cover hides every portal itself.
import { create } from 'zustand';

export const useWindowCoverStore = create<{ isCovered: boolean }>(() => ({ isCovered: false }));
