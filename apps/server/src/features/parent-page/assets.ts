import { hashOf } from '#platform/secrets';
import { LIVE_SCRIPT } from './live-script';
import { RULES } from './stylesheet';

/** The address changes with the content, so a browser may keep an asset for good. */
const asset = (path: string, type: string, content: string) => ({
  path,
  type: `${type}; charset=utf-8`,
  content,
  address: `${path}?v=${hashOf(content).slice(0, 8)}`,
});

export const STYLESHEET = asset('/p/style.css', 'text/css', RULES);
export const SCRIPT = asset('/p/live.js', 'text/javascript', LIVE_SCRIPT);
