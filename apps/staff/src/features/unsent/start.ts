export { startQueues } from '@/src/features/newsfeed/queue/start';
