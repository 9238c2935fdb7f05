/** What the `print` and `save-file` twins share. */

export interface Printout {
  /** A whole document with inline styles and no scripts. The web takes its paper from `@page`, its name from `<title>`. */
  html: string;
  /** The PDF's name, without an extension. */
  name: string;
  landscape?: boolean;
}

export interface TextFile {
  /** With its extension. */
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}

/** File names come from what users type, such as a class called "1/A". Android also refuses brackets and `^`. */
export const safeFileName = (name: string) => name.replace(/[\\/:*?"<>|%#[\]^{}`\t\r\n]/g, '-').replace(/^\.+/, '');
