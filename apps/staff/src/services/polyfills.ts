// What Hermes lacks. Without plural rules, Czech counts would go wrong silently.
import 'intl-pluralrules';
import { getRandomValues } from 'expo-crypto';

if (typeof crypto === 'undefined') Object.assign(globalThis, { crypto: { getRandomValues } });
