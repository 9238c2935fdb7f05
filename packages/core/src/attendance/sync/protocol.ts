/** It rises when an app of an earlier release could no longer sync safely. */
export const PROTOCOL = 1;
