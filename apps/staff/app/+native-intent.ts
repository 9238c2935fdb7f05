/** expo-router drops the fragment of a `rollbook://` link, and with it the token. It keeps that of a plain path. */
export const redirectSystemPath = ({ path }: { path: string }) => path.replace(/^rollbook:\/+(?=(join|reset)#)/, '/');
