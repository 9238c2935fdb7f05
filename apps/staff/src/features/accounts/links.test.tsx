import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL';
import { redirectSystemPath } from '@/app/+native-intent';

it.each([
  ['rollbook://join#a-B_1', 'join#a-B_1'],
  ['rollbook:///reset#a-B_1', 'reset#a-B_1'],
  ['https://rollbook.example.com/join#a-B_1', 'join#a-B_1'],
  ['rollbook://settings', 'settings'],
])('hands %s to the router with its token', (path, routed) => {
  expect(extractExpoPathFromURL([], redirectSystemPath({ path }))).toBe(routed);
});
