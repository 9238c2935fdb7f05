import { create } from 'zustand';

/** How many posts, grades and album files the server has not got. Their queues keep it current. */
export const usePostBacklog = create(() => ({ pending: 0, failed: 0 }));
