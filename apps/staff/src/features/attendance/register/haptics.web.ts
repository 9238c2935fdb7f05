export const feelTap = () => undefined;
export const feelRefusal = () => undefined;
