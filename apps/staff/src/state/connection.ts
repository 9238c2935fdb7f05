import { create } from 'zustand';

/** Whether our server answered the last call. */
export const useConnection = create(() => ({ online: true }));

export function setOnline(online: boolean) {
  if (useConnection.getState().online !== online) useConnection.setState({ online });
}

export const useOnline = () => useConnection((state) => state.online);
