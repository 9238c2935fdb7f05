import { create } from 'zustand';

/** How many posts have something that the server has not got. The newsfeed's queue keeps it current. */
export const usePostBacklog = create(() => ({ pending: 0, failed: 0 }));
