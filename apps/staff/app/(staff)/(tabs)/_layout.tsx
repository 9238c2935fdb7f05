export { SectionTabs as default } from '@/src/features/shell/SectionTabs';
