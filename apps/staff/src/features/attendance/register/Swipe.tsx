export { Swipe } from './SwipeGesture';

export const swipeableList = undefined;
